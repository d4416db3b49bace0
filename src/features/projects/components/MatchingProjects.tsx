import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/shared/theme";
import { CardList, ListRow, SectionHeader } from "@/shared/ui";

import { useProjectsQuery } from "../api/projectQueries";
import { searchProjects } from "../searchProjects";
import { ProjectRow } from "./ProjectRow";

interface MatchingProjectsProps {
  searchText: string;
}

const COLLAPSED_ROW_COUNT = 3;

/** The list header of the cross-project search. Renders nothing when no project matches. */
export function MatchingProjects({ searchText }: MatchingProjectsProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: allProjects = [] } = useProjectsQuery();
  const [isExpanded, setIsExpanded] = useState(false);
  const projects = searchProjects(allProjects, searchText);

  if (projects.length === 0) return null;

  const visibleProjects = isExpanded ? projects : projects.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View style={styles.section}>
      <SectionHeader title={t("projects.title")} />
      <CardList>
        {visibleProjects.map((project) => (
          <ProjectRow key={project.id} project={project} />
        ))}
        {visibleProjects.length < projects.length && (
          <ListRow
            title={t("projects.search.showAll", { count: projects.length })}
            titleVariant="label"
            titleColor="primary"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CardList>
      <SectionHeader title={t("projects.search.jobs")} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap, paddingBottom: spacing.gap },
});
