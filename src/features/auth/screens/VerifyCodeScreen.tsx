import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "@/shared/api/ApiError";
import { getErrorMessage } from "@/shared/api/getErrorMessage";
import { CODE_LENGTH } from "@/shared/api/limits.generated";
import type { AuthScreenProps } from "@/shared/navigation/routes";
import { spacing } from "@/shared/theme";
import { AppButton, ConnectionHint, InlineNotice, TextButton } from "@/shared/ui";

import { useVerifyCodeMutation } from "../api/signIn";
import { AuthLayout } from "../components/AuthLayout";
import { CodeInput } from "../components/CodeInput";
import { ResendCodeButton } from "../components/ResendCodeButton";
import { usePendingCodeStore } from "../pendingCodeStore";

export function VerifyCodeScreen({ navigation }: AuthScreenProps<"VerifyCode">): ReactElement {
  const { t } = useTranslation();
  const verifyCodeMutation = useVerifyCodeMutation();
  // A sign-in as another user clears the store before this screen unmounts.
  const [email] = useState(usePendingCodeStore.getState().email);
  const isCodeVoid = usePendingCodeStore((state) => state.isVoid);
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const visibleError = isCodeVoid ? t("auth.codeVoid") : errorMessage;

  function submitCode(submittedCode: string): void {
    if (verifyCodeMutation.isPending) return;
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(t("auth.incompleteCode"));
      return;
    }
    verifyCodeMutation.mutate(
      { email, code: submittedCode },
      {
        onError: (error) => {
          if (hasErrorCode(error, "invalid_code")) setErrorMessage(getErrorMessage(error));
        },
      },
    );
  }

  function handleCodeChange(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <AuthLayout title={t("auth.checkEmail")} subtitle={t("auth.codeSentTo")} email={email}>
      <CodeInput value={code} invalid={visibleError !== null} onChange={handleCodeChange} />
      {visibleError !== null && (
        <InlineNotice tone="error" icon="error-outline" message={visibleError} />
      )}
      <AppButton
        requiresConnection
        label={t("auth.signIn")}
        loading={verifyCodeMutation.isPending}
        onPress={() => submitCode(code)}
      />
      <ConnectionHint />
      <View style={styles.links}>
        <TextButton inline label={t("auth.changeEmail")} onPress={() => navigation.goBack()} />
        <ResendCodeButton email={email} onSent={() => handleCodeChange("")} />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.gap,
  },
});
