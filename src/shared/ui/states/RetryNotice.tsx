import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InlineNotice } from "./InlineNotice";
import { TextButton } from "../buttons/TextButton";

interface RetryNoticeProps {
  message: string;
  onRetry: () => void;
}

/** Replaces a part of a screen that failed to load. */
export function RetryNotice({ message, onRetry }: RetryNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <InlineNotice
      tone="error"
      icon="error-outline"
      message={message}
      action={<TextButton inline color="error" label={t("ui.retry")} onPress={onRetry} />}
    />
  );
}
