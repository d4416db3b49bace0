import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { ActionSheet, IconButton, showToast, type SheetAction } from "@/shared/ui";

import { ArchiveProjectDialog } from "./ArchiveProjectDialog";
import { EditProjectSheet } from "./EditProjectSheet";
import { LeaveProjectDialog } from "./LeaveProjectDialog";
import { useUpdateProjectMutation } from "../api/projectMutations";

interface ProjectMenuProps {
  project: ProjectRead;
}

type Overlay = "menu" | "edit" | "archive" | "leave";

export function ProjectMenu({ project }: ProjectMenuProps): ReactElement {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const restoreMutation = useUpdateProjectMutation(project.id);

  function closeOverlay(): void {
    setOverlay(null);
  }

  function restoreProject(): void {
    restoreMutation.mutate(
      { archived: false },
      { onSuccess: () => showToast({ message: t("projects.restore.done") }) },
    );
  }

  const editAction: SheetAction = {
    label: t("projects.editor.editTitle"),
    icon: "edit",
    requiresConnection: true,
    onPress: () => setOverlay("edit"),
  };
  const archiveAction: SheetAction = {
    label: t("projects.archive.action"),
    description: t("projects.archive.description"),
    icon: "archive",
    requiresConnection: true,
    onPress: () => setOverlay("archive"),
  };
  const restoreAction: SheetAction = {
    label: t("projects.restore.action"),
    description: t("projects.restore.description"),
    icon: "unarchive",
    requiresConnection: true,
    onPress: restoreProject,
  };
  const leaveAction: SheetAction = {
    label: t("projects.leave.action"),
    icon: "logout",
    destructive: true,
    requiresConnection: true,
    onPress: () => setOverlay("leave"),
  };
  const providerActions = [editAction, project.archived ? restoreAction : archiveAction];

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t("projects.menu")}
        loading={restoreMutation.isPending}
        onPress={() => setOverlay("menu")}
      />
      <ActionSheet
        visible={overlay === "menu"}
        title={project.name}
        actions={project.role === "provider" ? providerActions : [leaveAction]}
        onClose={closeOverlay}
      />
      <EditProjectSheet project={project} visible={overlay === "edit"} onClose={closeOverlay} />
      <ArchiveProjectDialog
        project={project}
        visible={overlay === "archive"}
        onClose={closeOverlay}
      />
      <LeaveProjectDialog project={project} visible={overlay === "leave"} onClose={closeOverlay} />
    </>
  );
}
