import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { FormikField, FormSheet, type SubmitForm } from "@/shared/ui";

import type { ProjectFormValues } from "../projectSchema";
import { VatRateField } from "./VatRateField";

interface ProjectFormSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  submitLabel: string;
  form: SubmitForm<ProjectFormValues>;
  onClose: () => void;
}

export function ProjectFormSheet({ form, ...sheetProps }: ProjectFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const companyInputRef = useRef<TextInput>(null);

  return (
    <FormSheet {...sheetProps} form={form}>
      <FormikField
        name="name"
        label={t("projects.editor.name")}
        placeholder={t("projects.editor.namePlaceholder")}
        maxLength={MAX_LENGTHS.ProjectCreate.name}
        // The keyboard would hide the VAT rate of a project that is being edited.
        autoFocus={form.initialValues.name === ""}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => companyInputRef.current?.focus()}
      />
      <FormikField
        ref={companyInputRef}
        name="customerCompany"
        label={t("projects.editor.company")}
        placeholder={t("projects.editor.companyPlaceholder")}
        maxLength={MAX_LENGTHS.ProjectCreate.customerCompany}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <VatRateField />
    </FormSheet>
  );
}
