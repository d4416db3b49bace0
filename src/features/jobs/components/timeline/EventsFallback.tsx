import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InlineNotice, Skeleton, SkeletonBlock, TextButton } from "@/shared/ui";

interface EventsFallbackProps {
  query: UseQueryResult;
}

/** The offline, error or loading state of job events that are not in the cache. */
export function EventsFallback({ query }: EventsFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (query.isPaused) return <InlineNotice icon="cloud-off" message={t("jobs.history.offline")} />;

  if (query.isError) {
    return (
      <InlineNotice
        tone="error"
        icon="error-outline"
        message={t("jobs.history.loadFailed")}
        action={
          <TextButton
            inline
            color="error"
            label={t("common.retry")}
            onPress={() => void query.refetch()}
          />
        }
      />
    );
  }

  return (
    <Skeleton>
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock width="70%" height={14} />
    </Skeleton>
  );
}
