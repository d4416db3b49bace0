import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { ConfirmDialog, showToast } from "@/shared/ui";

import { UninvoicedWorkWarning } from "./UninvoicedWorkWarning";
import { useUpdateProjectMutation } from "../api/projectMutations";

interface ArchiveProjectDialogProps {
  project: ProjectRead;
  visible: boolean;
  onClose: () => void;
}

export function ArchiveProjectDialog({
  project,
  visible,
  onClose,
}: ArchiveProjectDialogProps): ReactElement {
  const { t } = useTranslation();
  const updateMutation = useUpdateProjectMutation(project.id);

  function handleArchived(): void {
    onClose();
    showToast({ message: t("projects.archive.done") });
  }

  return (
    <ConfirmDialog
      visible={visible}
      icon="archive"
      title={t("projects.archive.title")}
      message={t("projects.archive.message")}
      confirmLabel={t("projects.archive.confirm")}
      loading={updateMutation.isPending}
      requiresConnection
      onConfirm={() => updateMutation.mutate({ archived: true }, { onSuccess: handleArchived })}
      onCancel={onClose}
    >
      <UninvoicedWorkWarning project={project} />
    </ConfirmDialog>
  );
}
