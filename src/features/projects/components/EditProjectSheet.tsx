import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { showToast } from "@/shared/ui";

import { ProjectFormSheet } from "./ProjectFormSheet";
import { useUpdateProjectMutation } from "../api/projectMutations";

interface EditProjectSheetProps {
  project: ProjectRead;
  visible: boolean;
  onClose: () => void;
}

export function EditProjectSheet({
  project,
  visible,
  onClose,
}: EditProjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateMutation = useUpdateProjectMutation(project.id);

  function handleSaved(): void {
    onClose();
    showToast({ message: t("projects.editor.saved") });
  }

  return (
    <ProjectFormSheet
      visible={visible}
      title={t("projects.editor.editTitle")}
      submitLabel={t("common.save")}
      initialValues={{ name: project.name, customerCompany: project.customerCompany ?? "" }}
      isSubmitting={updateMutation.isPending}
      onSubmit={(fields) => updateMutation.mutate(fields, { onSuccess: handleSaved })}
      onClose={onClose}
    />
  );
}
