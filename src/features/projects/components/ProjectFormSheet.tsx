import { FormikProvider, useFormik } from "formik";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { toFormikValidate } from "zod-formik-adapter";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { AppButton, BottomSheet, ConnectionHint, FormikField } from "@/shared/ui";

import { buildProjectSchema, type ProjectFields, type ProjectFormValues } from "../projectSchema";

interface ProjectFormSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  submitLabel: string;
  initialValues: ProjectFormValues;
  isSubmitting: boolean;
  onSubmit: (fields: ProjectFields) => void;
  onClose: () => void;
}

/** Keeps the typed values while it is closed. */
export function ProjectFormSheet({
  submitLabel,
  initialValues,
  isSubmitting,
  onSubmit,
  ...sheetProps
}: ProjectFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const companyInputRef = useRef<TextInput>(null);
  const schema = buildProjectSchema(t);
  const formik = useFormik({
    initialValues,
    enableReinitialize: true,
    validate: toFormikValidate(schema),
    onSubmit: (values) => onSubmit(schema.parse(values)),
  });

  function submitForm(): void {
    if (!isSubmitting) formik.handleSubmit();
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <AppButton
            label={submitLabel}
            loading={isSubmitting}
            requiresConnection
            onPress={submitForm}
          />
          <ConnectionHint />
        </>
      }
    >
      <FormikProvider value={formik}>
        <FormikField
          name="name"
          label={t("projects.editor.name")}
          placeholder={t("projects.editor.namePlaceholder")}
          maxLength={MAX_LENGTHS.ProjectCreate.name}
          autoFocus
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
          onSubmitEditing={submitForm}
        />
      </FormikProvider>
    </BottomSheet>
  );
}
