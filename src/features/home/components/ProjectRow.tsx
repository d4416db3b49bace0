import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getOtherPartyName } from "@/features/projects/getOtherPartyName";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import {
  AppText,
  InitialsAvatar,
  ListRow,
  ProgressBar,
  Tag,
  useIsCompactLayout,
} from "@/shared/ui";
import { toCents } from "@/shared/utils/amounts";

import { countItemsToAnswer } from "../projectLists";

interface ProjectRowProps {
  project: ProjectRead;
}

export function ProjectRow({ project }: ProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useRootNavigation();
  const isCompactLayout = useIsCompactLayout();
  const { jobCount, doneCount, uninvoicedAmount } = project;

  const progressText =
    jobCount > 0 ? t("home.projects.progress", { doneCount, jobCount }) : t("home.projects.noJobs");
  const waitingCount = countItemsToAnswer(project);
  const hasAmountToInvoice = project.role === "provider" && toCents(uninvoicedAmount) > 0;
  const hasValue = hasAmountToInvoice || waitingCount > 0;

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
      subtitle={[getOtherPartyName(project), progressText]
        .filter(Boolean)
        .join(isCompactLayout ? "\n" : " · ")}
      subtitleLineCount={4}
      value={
        hasValue && (
          <View style={isCompactLayout ? styles.valueLine : styles.valueColumn}>
            {hasAmountToInvoice ? (
              <>
                <AppText variant="bodyBold">{formatAmount(uninvoicedAmount)}</AppText>
                <AppText variant="caption">{t("home.projects.toInvoice")}</AppText>
              </>
            ) : (
              <Tag tone="warning" label={t("home.projects.waiting", { count: waitingCount })} />
            )}
          </View>
        )
      }
      chevron={!hasValue}
      onPress={() => navigation.navigate("ProjectFeed", { projectId: project.id })}
    >
      {jobCount > 0 && (
        // The subtitle already states the progress.
        <View aria-hidden style={styles.progress}>
          <ProgressBar progress={doneCount / jobCount} label={progressText} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  valueColumn: { alignItems: "flex-end" },
  valueLine: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 6,
    marginTop: 2,
  },
  progress: { marginTop: 2 },
});
