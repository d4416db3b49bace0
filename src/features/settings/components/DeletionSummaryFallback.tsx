import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InlineNotice, Skeleton, SkeletonBlock, TextButton } from "@/shared/ui";

interface DeletionSummaryFallbackProps {
  query: UseQueryResult;
}

const SUMMARY_HEIGHT = 148;

export function DeletionSummaryFallback({
  query,
}: DeletionSummaryFallbackProps): ReactElement | null {
  const { t } = useTranslation();

  // Offline, the dialog already says that it needs a connection.
  if (query.isPaused) return null;

  if (query.isError) {
    return (
      <InlineNotice
        tone="error"
        icon="error-outline"
        message={t("settings.deletion.countsFailed")}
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
      <SkeletonBlock height={SUMMARY_HEIGHT} />
    </Skeleton>
  );
}
