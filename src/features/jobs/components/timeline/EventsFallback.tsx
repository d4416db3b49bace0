import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InlineNotice, RetryNotice, Skeleton, SkeletonBlock } from "@/shared/ui";

interface EventsFallbackProps {
  query: UseQueryResult;
}

/** The offline, error or loading state of job events that are not in the cache. */
export function EventsFallback({ query }: EventsFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (query.isPaused) return <InlineNotice icon="cloud-off" message={t("jobs.history.offline")} />;

  if (query.isError)
    return (
      <RetryNotice message={t("jobs.history.loadFailed")} onRetry={() => void query.refetch()} />
    );

  return (
    <Skeleton>
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock width="70%" height={14} />
    </Skeleton>
  );
}
