import { FormikProvider } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { FormikField } from "@/shared/ui";

import type { DisplayNameForm } from "../useDisplayNameForm";

interface DisplayNameFieldProps {
  formik: DisplayNameForm["formik"];
}

export function DisplayNameField({ formik }: DisplayNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormikProvider value={formik}>
      <FormikField
        name="displayName"
        label={t("auth.displayName")}
        placeholder={t("auth.displayNamePlaceholder")}
        icon="person-outline"
        maxLength={MAX_LENGTHS.UserUpdate.displayName}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={formik.submitForm}
      />
    </FormikProvider>
  );
}
