import { isToday } from "date-fns/isToday";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsConnected } from "@/shared/api/useIsConnected";
import { useIsOnline } from "@/shared/api/useIsOnline";
import { useFormatters } from "@/shared/i18n/useFormatters";

import { InlineNotice } from "./InlineNotice";

interface OfflineBannerProps {
  /** A query's `dataUpdatedAt`, in epoch milliseconds. 0 means that nothing was fetched. */
  lastUpdatedAt?: number;
}

/** Renders nothing while the server responds. */
export function OfflineBanner({ lastUpdatedAt }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const isConnected = useIsConnected();

  if (isConnected) {
    return null;
  }

  function formatUpdateTime(date: Date): string {
    return isToday(date) ? formatTime(date) : `${formatDate(date)}, ${formatTime(date)}`;
  }

  const status = t(isOnline ? "ui.serverUnreachable" : "ui.offline");
  const message = lastUpdatedAt
    ? t("ui.lastUpdated", { status, time: formatUpdateTime(new Date(lastUpdatedAt)) })
    : status;

  return (
    <View aria-live="polite">
      <InlineNotice tone="warning" icon="cloud-off" message={message} />
    </View>
  );
}
