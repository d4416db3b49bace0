import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { showToast, useSheetForm } from "@/shared/ui";

import { buildProjectFormValues, buildProjectSchema } from "../projectSchema";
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
  const language = useLanguage();
  const form = useSheetForm(visible, {
    initialValues: buildProjectFormValues(project, language),
    schema: buildProjectSchema(t),
    onSubmit: async (fields) => {
      await updateMutation.mutateAsync(fields);
      onClose();
      showToast({ message: t("projects.editor.saved") });
    },
  });

  return (
    <ProjectFormSheet
      visible={visible}
      title={t("projects.editor.editTitle")}
      submitLabel={t("common.save")}
      form={form}
      onClose={onClose}
    />
  );
}
