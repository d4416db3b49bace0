import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/shared/api/useIsOnline";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  onRetry: () => void;
  message?: string;
  variant?: "card" | "page";
}

/** Replaces content that failed to load, or that is not cached while offline. */
export function ErrorState({ onRetry, message, variant = "page" }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        variant={variant}
        icon="cloud-off"
        tone="warning"
        title={t("ui.noConnectionTitle")}
        message={t("ui.noConnectionMessage")}
      />
    );
  }

  return (
    <EmptyState
      variant={variant}
      icon="error-outline"
      tone="error"
      title={t("ui.errorTitle")}
      message={message ?? t("ui.errorMessage")}
      action={{ label: t("ui.retry"), icon: "refresh", variant: "tonal", onPress: onRetry }}
    />
  );
}
