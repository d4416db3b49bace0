import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppButton, ConnectionHint, TextButton } from "@/shared/ui";

import { useSignOut } from "../api/useSignOut";
import { AuthLayout } from "../components/AuthLayout";
import { DisplayNameField } from "../components/DisplayNameField";
import { useDisplayNameForm } from "../useDisplayNameForm";

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();
  const { formik, isSaving } = useDisplayNameForm("");
  const signOut = useSignOut();

  return (
    <AuthLayout title={t("auth.welcome")} subtitle={t("auth.nameExplanation")}>
      <DisplayNameField formik={formik} />
      <AppButton
        requiresConnection
        label={t("auth.continue")}
        loading={isSaving}
        onPress={formik.submitForm}
      />
      <ConnectionHint />
      <TextButton inline label={t("auth.useAnotherEmail")} onPress={() => void signOut()} />
    </AuthLayout>
  );
}
