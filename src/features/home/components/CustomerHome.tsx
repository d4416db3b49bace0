import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RoleSwitch } from "@/features/projects/components/RoleSwitch";
import { countWaitingItems } from "@/features/projects/projectCounts";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { PullToRefresh, SectionHeader, TextButton } from "@/shared/ui";

import { sortProjectsByWaitingStatus } from "../sortProjectsByWaitingStatus";
import { ProjectList } from "./ProjectList";
import { WaitingItems } from "./WaitingItems";

interface CustomerHomeProps {
  projects: ProjectRead[];
  hasOwnProjects: boolean;
  onCreateProject: () => void;
  onRefresh: () => Promise<unknown>;
}

export function CustomerHome({
  projects,
  hasOwnProjects,
  onCreateProject,
  onRefresh,
}: CustomerHomeProps): ReactElement {
  const { t } = useTranslation();

  const ownProjectButton = (
    <TextButton
      icon="add"
      color="onSurfaceVariant"
      label={t("home.projects.startOwn")}
      onPress={onCreateProject}
      style={styles.footer}
    />
  );

  return (
    <ProjectList
      projects={sortProjectsByWaitingStatus(projects)}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <RoleSwitch getBadgeCount={countWaitingItems} />
          <WaitingItems projects={projects} />
          <SectionHeader title={t("projects.title")} />
        </View>
      }
      ListFooterComponent={hasOwnProjects ? null : ownProjectButton}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  footer: { alignSelf: "center", marginTop: spacing.gap },
});
