import { FormikProvider, useFormik } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { toFormikValidate } from "zod-formik-adapter";

import { hasErrorCode } from "@/shared/api/ApiError";
import type { AuthScreenProps } from "@/shared/navigation/routes";
import { useProfileStore } from "@/shared/session/sessionStore";
import { AppButton, AppText, ConnectionHint, FormikField } from "@/shared/ui";
import { buildEmailSchema } from "@/shared/utils/validation";

import { useSendCodeMutation } from "../api/signIn";
import { AuthLayout } from "../components/AuthLayout";

export function SignInScreen({ navigation }: AuthScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const sendCodeMutation = useSendCodeMutation();
  const expiredSessionEmail = useProfileStore((state) => state.user?.email);
  const schema = z.object({ email: buildEmailSchema(t) });

  const formik = useFormik({
    initialValues: { email: expiredSessionEmail ?? "" },
    enableReinitialize: true,
    validate: toFormikValidate(schema),
    onSubmit: (values, { setFieldError }) => {
      if (sendCodeMutation.isPending) return;
      const { email } = schema.parse(values);
      sendCodeMutation.mutate(email, {
        onSuccess: () => navigation.navigate("VerifyCode", { email }),
        onError: (error) => {
          if (hasErrorCode(error, "validation_failed")) {
            setFieldError("email", t("validation.invalidEmail"));
          }
        },
      });
    },
  });

  return (
    <AuthLayout title={t("common.appName")} subtitle={t("auth.tagline")}>
      <AppText role="heading" variant="title">
        {t("auth.signIn")}
      </AppText>
      <FormikProvider value={formik}>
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
          onSubmitEditing={formik.submitForm}
        />
      </FormikProvider>
      <AppButton
        requiresConnection
        label={t("auth.sendCode")}
        loading={sendCodeMutation.isPending}
        onPress={formik.submitForm}
      />
      <ConnectionHint />
      <AppText variant="caption" align="center">
        {t("auth.noPassword")}
      </AppText>
    </AuthLayout>
  );
}
