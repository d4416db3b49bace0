import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, type Ref, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { JobUploads } from "@/features/attachments/components/JobUploads";
import { CommentsFallback } from "@/features/comments/components/CommentsFallback";
import { UnsentComment } from "@/features/comments/components/UnsentComment";
import { useJobComments } from "@/features/comments/useJobComments";
import type { JobEventRead, JobRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { AppText, PullToRefresh, useListContentStyle, VirtualList } from "@/shared/ui";

import { CardSegment } from "./CardSegment";
import { EventsFallback } from "./EventsFallback";
import { NewCommentCue } from "./NewCommentCue";
import { SnapshotSheet } from "./SnapshotSheet";
import { TimelineRow } from "./TimelineRow";
import { useJobEventsQuery } from "../../api/jobQueries";
import { useRefreshProject } from "../../api/useRefreshProject";
import { buildTimeline, type TimelineItem } from "../../timeline/buildTimeline";
import { buildViewabilityPairs } from "../../timeline/commentViewability";
import { useNewComment } from "../../timeline/useNewComment";

interface JobTimelineProps extends Pick<
  FlashListProps<TimelineItem>,
  "onScroll" | "onContentSizeChange"
> {
  job: JobRead;
  listRef: Ref<FlashListRef<TimelineItem>>;
  onNewCommentPress: () => void;
  /** The cards above the timeline, which scroll with it. */
  children: ReactNode;
}

/** A virtualized list of the job's events, photos and comments, then the ones not sent yet. */
export function JobTimeline({
  job,
  listRef,
  onNewCommentPress,
  children,
  ...listProps
}: JobTimelineProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const refreshProject = useRefreshProject();
  const eventsQuery = useJobEventsQuery(job.id);
  const {
    query: commentsQuery,
    sentComments,
    unsentComments,
    hasMissingComments,
  } = useJobComments(job);
  const { newComment, markSeen } = useNewComment(job.id, commentsQuery.data);
  const [viewabilityPairs] = useState(() => buildViewabilityPairs(markSeen));
  const [snapshot, setSnapshot] = useState<{ event: JobEventRead; visible: boolean }>();

  const items = useMemo(
    () =>
      buildTimeline({
        events: eventsQuery.data ?? [],
        attachments: job.attachments,
        comments: sentComments,
        hasEarlierComments: commentsQuery.hasNextPage,
      }),
    [eventsQuery.data, job.attachments, sentComments, commentsQuery.hasNextPage],
  );
  const renderItem = useCallback(
    ({ item }: { item: TimelineItem }) => (
      <CardSegment position="middle">
        <TimelineRow
          item={item}
          job={job}
          onOpenSnapshot={(event) => setSnapshot({ event, visible: true })}
        />
      </CardSegment>
    ),
    [job],
  );

  const header = (
    <View style={styles.header}>
      {children}
      <CardSegment position="top">
        <AppText role="heading" variant="heading">
          {t("jobs.history.title")}
        </AppText>
        {!eventsQuery.data && <EventsFallback query={eventsQuery} />}
      </CardSegment>
    </View>
  );
  const footer = (
    <CardSegment position="bottom">
      {hasMissingComments && <CommentsFallback query={commentsQuery} />}
      {unsentComments.map((comment) => (
        <UnsentComment key={comment.id} comment={comment} job={job} />
      ))}
      <JobUploads job={job} />
    </CardSegment>
  );

  return (
    <>
      <VirtualList
        {...listProps}
        ref={listRef}
        testID="timeline"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        viewabilityConfigCallbackPairs={viewabilityPairs}
        refreshControl={
          <PullToRefresh
            onRefresh={() => refreshProject({ projectId: job.projectId, jobId: job.id })}
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
      {newComment && (
        <NewCommentCue
          onPress={() => {
            onNewCommentPress();
            markSeen(newComment);
          }}
        />
      )}
      {snapshot && (
        <SnapshotSheet {...snapshot} onClose={() => setSnapshot({ ...snapshot, visible: false })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
});
