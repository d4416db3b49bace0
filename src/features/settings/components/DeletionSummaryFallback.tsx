import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardList, RetryNotice, Skeleton, SkeletonRow } from "@/shared/ui";

interface DeletionSummaryFallbackProps {
  query: UseQueryResult;
}

export function DeletionSummaryFallback({
  query,
}: DeletionSummaryFallbackProps): ReactElement | null {
  const { t } = useTranslation();

  // Offline, the dialog already says that it needs a connection.
  if (query.isPaused) return null;

  if (query.isError) {
    return (
      <RetryNotice
        message={t("settings.deletion.countsFailed")}
        onRetry={() => void query.refetch()}
      />
    );
  }

  return (
    <Skeleton>
      <CardList>
        <SkeletonRow />
        <SkeletonRow />
      </CardList>
    </Skeleton>
  );
}
