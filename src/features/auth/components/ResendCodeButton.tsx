import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/shared/api/ApiError";
import { AppText, showToast, TextButton } from "@/shared/ui";

import { useSendCodeMutation } from "../api/signIn";
import { usePendingCodeStore } from "../pendingCodeStore";

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

/** Counts down from each code's sending, then offers to send another. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const sendCodeMutation = useSendCodeMutation();
  const sentAt = usePendingCodeStore((state) => state.sentAt);
  const isCodeVoid = usePendingCodeStore((state) => state.isVoid);
  const [currentTime, setCurrentTime] = useState(Date.now);
  const elapsedSeconds = Math.max(0, differenceInSeconds(currentTime, sentAt));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const isCountingDown = remainingSeconds > 0 && !isCodeVoid;

  useEffect(() => {
    if (!isCountingDown) return undefined;
    // Timers pause while the user is in the mail app, so each tick reads the clock.
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isCountingDown]);

  function handleSent(): void {
    showToast({ message: t("auth.codeSentAgain") });
    onSent();
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, "validation_failed")) showToast({ message: t("auth.addressRefused") });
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
      onPress={() =>
        sendCodeMutation.mutate(email, { onSuccess: handleSent, onError: handleError })
      }
    />
  );
}
