import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppButton, ConnectionHint, Form, TextButton, useSubmitForm } from "@/shared/ui";

import { useUpdateUserMutation } from "../api/currentUser";
import { useSignOut } from "../api/useSignOut";
import { AuthLayout } from "../components/AuthLayout";
import { DisplayNameField } from "../components/DisplayNameField";
import { buildDisplayNameSchema } from "../displayNameSchema";

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();
  const updateUserMutation = useUpdateUserMutation();
  const form = useSubmitForm({
    initialValues: { displayName: "" },
    schema: buildDisplayNameSchema(t),
    onSubmit: (fields) => updateUserMutation.mutateAsync(fields),
  });
  const signOut = useSignOut();

  return (
    <AuthLayout title={t("auth.welcome")} subtitle={t("auth.nameExplanation")}>
      <Form form={form}>
        <DisplayNameField onSubmit={form.submitForm} />
      </Form>
      <AppButton
        requiresConnection
        label={t("auth.continue")}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ConnectionHint />
      <TextButton inline label={t("auth.useAnotherEmail")} onPress={() => void signOut()} />
    </AuthLayout>
  );
}
