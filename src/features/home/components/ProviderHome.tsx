import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePrefetchTodoJobs } from "@/features/jobs/api/jobQueries";
import { RoleSwitch } from "@/features/projects/components/RoleSwitch";
import { countWaitingItems } from "@/features/projects/projectCounts";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";
import { spacing } from "@/shared/theme";
import { AppText, EmptyState, PullToRefresh, SectionHeader, TextButton } from "@/shared/ui";

import { NewJobButton } from "./NewJobButton";
import { ProjectList } from "./ProjectList";
import { RequestsSummaryCard } from "./RequestsSummaryCard";
import { TotalsTiles } from "./TotalsTiles";

interface ProviderHomeProps {
  projects: ProjectRead[];
  onCreateProject: () => void;
  onRefresh: () => Promise<unknown>;
}

export function ProviderHome({
  projects,
  onCreateProject,
  onRefresh,
}: ProviderHomeProps): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const activeProjects = projects.filter((project) => !project.archived);
  usePrefetchTodoJobs();

  return (
    <>
      <ProjectList
        hasFab={activeProjects.length > 0}
        projects={projects}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <RoleSwitch getBadgeCount={countWaitingItems} />
            <TotalsTiles />
            {projects.length > 0 && (
              <>
                <RequestsSummaryCard projects={projects} />
                <SectionHeader
                  title={t("projects.title")}
                  action={
                    <TextButton
                      icon="add"
                      label={t("home.projects.create")}
                      onPress={onCreateProject}
                    />
                  }
                />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.emptyState}>
            <EmptyState
              icon="create-new-folder"
              title={t("home.projects.emptyTitle")}
              message={t("home.projects.emptyMessage")}
              action={{ label: t("home.projects.create"), icon: "add", onPress: onCreateProject }}
            />
            <AppText variant="caption" align="center">
              {t("home.projects.inviteHint", { email })}
            </AppText>
          </View>
        }
      />
      <NewJobButton projects={activeProjects} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  emptyState: { gap: spacing.gap },
});
