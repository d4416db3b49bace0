import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import {
  ActionSheet,
  InitialsAvatar,
  InlineNotice,
  SearchField,
  type SheetAction,
} from "@/shared/ui";

import { getOtherPartyName } from "../getOtherPartyName";
import { searchProjects } from "../searchProjects";

interface ProjectPickerSheetProps {
  visible: boolean;
  title: string;
  projects: ProjectRead[];
  /** Returns the line below a project's name. By default it names the other party. */
  getDescription?: (project: ProjectRead) => string | undefined;
  /** Makes the sheet a filter: it marks the selected project and offers "All projects". */
  filter?: { selectedProjectId: string | undefined; onClear: () => void };
  onSelect: (project: ProjectRead) => void;
  onClose: () => void;
}

const MIN_SEARCHABLE_PROJECT_COUNT = 8;

export function ProjectPickerSheet({
  projects,
  getDescription = getOtherPartyName,
  filter,
  onSelect,
  onClose,
  ...sheetProps
}: ProjectPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");

  const matchingProjects = searchText.trim() ? searchProjects(projects, searchText) : projects;
  const sortedProjects = [...matchingProjects].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const actions: SheetAction[] = sortedProjects.map((project) => ({
    label: project.name,
    description: getDescription(project),
    leading: <InitialsAvatar name={project.name} shape="square" />,
    selected: filter && project.id === filter.selectedProjectId,
    onPress: () => onSelect(project),
  }));

  if (filter) {
    actions.unshift({
      label: t("projects.allProjects"),
      icon: "folder-open",
      selected: filter.selectedProjectId === undefined,
      onPress: filter.onClear,
    });
  }

  function handleClose(): void {
    setSearchText("");
    onClose();
  }

  return (
    <ActionSheet {...sheetProps} actions={actions} onClose={handleClose}>
      {projects.length >= MIN_SEARCHABLE_PROJECT_COUNT && (
        <SearchField
          label={t("projects.search.pickerLabel")}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matchingProjects.length === 0 && (
        <InlineNotice icon="search-off" message={t("projects.search.noMatch")} />
      )}
    </ActionSheet>
  );
}
