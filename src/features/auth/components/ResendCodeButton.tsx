import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, showToast, TextButton } from "@/shared/ui";

import { useSendCodeMutation } from "../api/signIn";

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

/** Counts down from each code's sending, then offers to send another. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const sendCodeMutation = useSendCodeMutation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_MS / 1000);
  const isCountingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCountingDown) return undefined;
    // Timers pause while the user is in the mail app, so each tick reads the clock.
    const deadline = Date.now() + RESEND_DELAY_MS;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((deadline - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isCountingDown]);

  function handleSent(): void {
    setRemainingSeconds(RESEND_DELAY_MS / 1000);
    showToast({ message: t("auth.codeSentAgain") });
    onSent();
  }

  if (isCountingDown) {
    const countdown = `0:${String(remainingSeconds).padStart(2, "0")}`;
    return <AppText variant="caption">{t("auth.sendAgainIn", { countdown })}</AppText>;
  }

  return (
    <TextButton
      inline
      requiresConnection
      label={t("auth.sendAgain")}
      loading={sendCodeMutation.isPending}
      onPress={() => sendCodeMutation.mutate(email, { onSuccess: handleSent })}
    />
  );
}
