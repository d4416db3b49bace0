import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { FloatingActionButton, useIsCompactLayout } from "@/shared/ui";

interface NewJobButtonProps {
  /** The provider's projects that take new jobs. With several, the button asks for one. */
  projects: ProjectRead[];
}

export function NewJobButton({ projects }: NewJobButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompactLayout = useIsCompactLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [firstProject] = projects;

  function openJobEditor(project: ProjectRead): void {
    navigation.navigate("JobEditor", { projectId: project.id });
  }

  if (!firstProject) return null;

  return (
    <>
      <FloatingActionButton
        icon="add"
        // On a small screen the button rests beside "New project", so a bare icon is ambiguous.
        extended={isCompactLayout}
        label={t("home.newJob.action")}
        onPress={() => (projects.length > 1 ? setIsPickerOpen(true) : openJobEditor(firstProject))}
      />
      <ProjectPickerSheet
        visible={isPickerOpen}
        title={t("home.newJob.chooseProject")}
        projects={projects}
        onSelect={openJobEditor}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
