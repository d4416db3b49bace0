import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { EmptyState, PageSection, SearchField, SplitRow, TextButton } from "@/shared/ui";

import { searchProjects } from "../projectLists";
import { ProjectList } from "./ProjectList";

interface ProjectSearchProps {
  projects: ProjectRead[];
  onClose: () => void;
}

export function ProjectSearch({ projects, onClose }: ProjectSearchProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");

  return (
    <>
      <PageSection>
        <SplitRow end={<TextButton label={t("common.cancel")} onPress={onClose} />}>
          <SearchField
            label={t("home.projects.search")}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        </SplitRow>
      </PageSection>
      <ProjectList
        projects={searchProjects(projects, searchText)}
        isArchiveInitiallyExpanded
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            tone="neutral"
            title={t("home.projects.noResultsTitle")}
            message={t("home.projects.noResultsMessage")}
          />
        }
      />
    </>
  );
}
