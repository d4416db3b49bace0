import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { spacing } from "@/shared/theme";
import { AppText, InitialsAvatar, ListRow, ProgressBar, useIsCompactLayout } from "@/shared/ui";

import { OpenRequestTags } from "./OpenRequestTags";
import { getOtherPartyName } from "../getOtherPartyName";
import { countWaitingItems } from "../projectCounts";
import { ProjectRowValue } from "./ProjectRowValue";

interface ProjectRowProps {
  project: ProjectRead;
}

export function ProjectRow({ project }: ProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompactLayout = useIsCompactLayout();
  const { jobCount, doneCount } = project;

  const otherPartyName = getOtherPartyName(project);
  const progressText =
    jobCount > 0 ? t("projects.row.progress", { doneCount, jobCount }) : t("projects.row.noJobs");
  const openItemCount =
    project.role === "provider" ? project.uninvoicedCount : countWaitingItems([project]);

  return (
    <ListRow
      leading={
        <InitialsAvatar
          name={project.name}
          shape="square"
          tone={project.archived ? "neutral" : undefined}
        />
      }
      title={project.name}
      titleLineCount={2}
      value={openItemCount > 0 && <ProjectRowValue project={project} />}
      chevron={openItemCount === 0}
      onPress={() => navigation.navigate("ProjectFeed", { projectId: project.id })}
    >
      {/* These are separate texts, so that a long name is truncated and the progress is not. */}
      <View style={[styles.subtitle, !isCompactLayout && styles.inlineSubtitle]}>
        {otherPartyName !== undefined && (
          <AppText variant="caption" numberOfLines={1} style={styles.otherPartyName}>
            {isCompactLayout ? otherPartyName : `${otherPartyName} ·`}
          </AppText>
        )}
        <AppText variant="caption">{progressText}</AppText>
      </View>
      {jobCount > 0 && (
        // `progressText` already states the progress.
        <View aria-hidden style={styles.progress}>
          <ProgressBar progress={doneCount / jobCount} label={progressText} />
        </View>
      )}
      {project.role === "provider" && <OpenRequestTags project={project} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -spacing.tiny },
  inlineSubtitle: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.tiny },
  otherPartyName: { maxWidth: "100%" },
  progress: { marginTop: 6 },
});
