import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FailedCommentCards } from "@/features/comments/components/FailedCommentCards";
import { RoleSwitch } from "@/features/projects/components/RoleSwitch";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { EmptyState, IconButton, PullToRefresh, SectionHeader, TextButton } from "@/shared/ui";

import { ProjectList } from "./ProjectList";
import { ProjectSearch } from "./ProjectSearch";
import { RequestsSummaryCard } from "./RequestsSummaryCard";
import { TotalsTiles } from "./TotalsTiles";

interface ProviderHomeProps {
  projects: ProjectRead[];
  onCreateProject: () => void;
  onRefresh: () => Promise<unknown>;
}

const MIN_PROJECT_COUNT_FOR_SEARCH = 8;

export function ProviderHome({
  projects,
  onCreateProject,
  onRefresh,
}: ProviderHomeProps): ReactElement {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);

  // The search ends when Home loses focus, so the user returns to the totals.
  useFocusEffect(useCallback(() => () => setIsSearching(false), []));

  if (isSearching)
    return <ProjectSearch projects={projects} onClose={() => setIsSearching(false)} />;

  const sectionActions = (
    <View style={styles.sectionActions}>
      {projects.length >= MIN_PROJECT_COUNT_FOR_SEARCH && (
        <IconButton
          icon="search"
          color="primary"
          label={t("home.projects.search")}
          onPress={() => setIsSearching(true)}
        />
      )}
      <TextButton icon="add" label={t("home.projects.create")} onPress={onCreateProject} />
    </View>
  );

  return (
    <ProjectList
      projects={projects}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <RoleSwitch />
          <FailedCommentCards />
          <TotalsTiles />
          {projects.length > 0 && (
            <>
              <RequestsSummaryCard projects={projects} />
              <SectionHeader title={t("home.projects.title")} action={sectionActions} />
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="create-new-folder"
          title={t("home.projects.emptyTitle")}
          message={t("home.projects.emptyMessage")}
          action={{ label: t("home.projects.create"), icon: "add", onPress: onCreateProject }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  sectionActions: { flexDirection: "row", gap: spacing.small },
});
