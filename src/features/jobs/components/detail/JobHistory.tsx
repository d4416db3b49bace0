import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  AppText,
  ContentCard,
  InlineNotice,
  Skeleton,
  SkeletonBlock,
  TextButton,
} from "@/shared/ui";

import { HistoryRow } from "./HistoryRow";
import { useJobEventsQuery } from "../../api/jobQueries";

interface JobHistoryProps {
  jobId: string;
}

export function JobHistory({ jobId }: JobHistoryProps): ReactElement {
  const { t } = useTranslation();
  const query = useJobEventsQuery(jobId);

  function renderContent(): ReactNode {
    if (query.data) return query.data.map((event) => <HistoryRow key={event.id} event={event} />);
    if (query.isPaused) return <AppText variant="caption">{t("jobs.history.offline")}</AppText>;
    if (query.isError) {
      const retryButton = (
        <TextButton
          inline
          color="error"
          label={t("common.retry")}
          onPress={() => void query.refetch()}
        />
      );
      return (
        <InlineNotice
          tone="error"
          icon="error-outline"
          message={t("jobs.history.loadFailed")}
          action={retryButton}
        />
      );
    }
    return (
      <Skeleton>
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock width="30%" height={12} />
      </Skeleton>
    );
  }

  return <ContentCard title={t("jobs.history.title")}>{renderContent()}</ContentCard>;
}
