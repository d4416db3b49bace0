import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useQueueStore } from "@/shared/offline/queueStore";
import { AppText, ContentCard, QuotedText, SplitRow, Tag } from "@/shared/ui";

import { FailedCommentActions } from "./FailedCommentActions";

interface FailedCommentCardsProps {
  /** By default the failed comments of every job are shown. */
  jobId?: string;
}

const MAX_BODY_LINE_COUNT = 6;

/** Keeps the text of refused comments reachable when their job can no longer be opened. */
export function FailedCommentCards({ jobId }: FailedCommentCardsProps): ReactElement[] {
  const { t } = useTranslation();
  const failedComments = useQueueStore((state) => state.failedComments);

  return failedComments
    .filter((comment) => jobId === undefined || comment.jobId === jobId)
    .map((comment) => (
      <ContentCard key={comment.id}>
        <SplitRow end={<Tag tone="error" icon="error-outline" label={t("comments.failed.tag")} />}>
          <AppText role="heading" variant="heading">
            {t("comments.failed.cardTitle")}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {comment.jobTitle}
          </AppText>
        </SplitRow>
        <QuotedText text={comment.body} numberOfLines={MAX_BODY_LINE_COUNT} />
        <FailedCommentActions comment={comment} />
      </ContentCard>
    ));
}
