import { FormikProvider } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormikField } from "@/shared/ui";

import { type DisplayNameForm, MAX_DISPLAY_NAME_LENGTH } from "../useDisplayNameForm";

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
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={formik.submitForm}
      />
    </FormikProvider>
  );
}
