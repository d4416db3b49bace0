import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { hasErrorCode } from "@/shared/api/ApiError";
import type { AuthScreenProps } from "@/shared/navigation/routes";
import { useProfileStore } from "@/shared/session/sessionStore";
import {
  AppButton,
  AppText,
  ConnectionHint,
  Form,
  FormikField,
  TextButton,
  useSubmitForm,
} from "@/shared/ui";
import { buildEmailSchema } from "@/shared/utils/validation";

import { useSendCodeMutation } from "../api/signIn";
import { AuthLayout } from "../components/AuthLayout";
import { PortalLinkCard } from "../components/PortalLinkCard";
import { SupportLinkRow } from "../components/SupportLinkRow";
import { selectCodeEmail, usePendingCodeStore } from "../pendingCodeStore";

export function SignInScreen({ navigation }: AuthScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const sendCodeMutation = useSendCodeMutation();
  const expiredSessionEmail = useProfileStore((state) => state.user?.email);
  const pendingCodeEmail = usePendingCodeStore((state) => state.email);
  const schema = z.object({ email: buildEmailSchema(t) });

  const form = useSubmitForm({
    initialValues: { email: pendingCodeEmail || (expiredSessionEmail ?? "") },
    schema,
    onSubmit: async ({ email }) => {
      await sendCodeMutation.mutateAsync(email);
      navigation.navigate("VerifyCode");
    },
    getFieldErrors: (error) =>
      hasErrorCode(error, "validation_failed") ? { email: t("auth.addressRefused") } : undefined,
  });

  function openCodeScreen(): void {
    const { data: fields } = schema.safeParse(form.values);
    if (!fields) {
      void form.setFieldTouched("email", true, true);
      return;
    }
    selectCodeEmail(fields.email);
    navigation.navigate("VerifyCode");
  }

  return (
    <AuthLayout
      title={t("common.appName")}
      subtitle={t("auth.tagline")}
      notice={<PortalLinkCard />}
      footer={<SupportLinkRow />}
    >
      <AppText role="heading" variant="title">
        {t("auth.signIn")}
      </AppText>
      <Form form={form}>
        <FormikField
          name="email"
          label={t("auth.email")}
          placeholder={t("auth.emailPlaceholder")}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
      </Form>
      <AppButton
        requiresConnection
        label={t("auth.sendCode")}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ConnectionHint />
      <AppText variant="caption" align="center">
        {t("auth.noPassword")}
      </AppText>
      <TextButton inline label={t("auth.haveCode")} onPress={openCodeScreen} />
    </AuthLayout>
  );
}
