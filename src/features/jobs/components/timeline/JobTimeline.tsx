import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { JobUploads } from "@/features/attachments/components/JobUploads";
import { CommentsFallback } from "@/features/comments/components/CommentsFallback";
import { UnsentComment } from "@/features/comments/components/UnsentComment";
import { useJobComments } from "@/features/comments/useJobComments";
import type { JobEventRead, JobRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { PullToRefresh, useListContentStyle, VirtualList } from "@/shared/ui";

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
  listRef: RefObject<FlashListRef<TimelineItem> | null>;
  /** The cards above the timeline, which scroll with it. */
  children: ReactNode;
}

/** A virtualized list of the job's events, photos and comments, then the ones not sent yet. */
export function JobTimeline({
  job,
  listRef,
  children,
  ...listProps
}: JobTimelineProps): ReactElement {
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

  // A comment shown before the events would count as seen, and then be pushed off the screen.
  const isAwaitingEvents = eventsQuery.isLoading && !eventsQuery.isFetched;
  const items = useMemo(
    () =>
      buildTimeline({
        events: eventsQuery.data ?? [],
        attachments: job.attachments,
        comments: isAwaitingEvents ? [] : sentComments,
        hasEarlierComments: commentsQuery.hasNextPage,
      }),
    [eventsQuery.data, job.attachments, isAwaitingEvents, sentComments, commentsQuery.hasNextPage],
  );
  const renderItem = useCallback(
    ({ item }: { item: TimelineItem }) => (
      <CardSegment position={item.type === "title" ? "top" : "middle"}>
        <TimelineRow
          item={item}
          job={job}
          onOpenSnapshot={(event) => setSnapshot({ event, visible: true })}
        />
      </CardSegment>
    ),
    [job],
  );

  // FlashList tracks viewability by index, and misses a comment that takes another row's index.
  useEffect(() => listRef.current?.recomputeViewableItems(), [listRef, items]);

  function showNewComment(): void {
    const index = items.findIndex(({ key }) => key === newComment?.id);
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.2, animated: true });
  }

  const footer = (
    <CardSegment position="bottom">
      {!eventsQuery.data && <EventsFallback query={eventsQuery} />}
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
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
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
      <NewCommentCue visible={newComment !== undefined} onPress={showNewComment} />
      {snapshot && (
        <SnapshotSheet {...snapshot} onClose={() => setSnapshot({ ...snapshot, visible: false })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
