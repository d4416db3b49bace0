import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { loadNextPage } from "@/shared/api/pagination";
import type { JobRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import {
  CardSkeleton,
  NextPageRow,
  PullToRefresh,
  useListContentStyle,
  VirtualList,
} from "@/shared/ui";
import { parseDate } from "@/shared/utils/dates";

import { JobCard } from "./JobCard";
import type { JobsQuery } from "../../api/jobQueries";
import { JobListFallback } from "../JobListFallback";

interface FeedListProps {
  query: JobsQuery;
  /** Shown while `query` has no data. */
  fallbackJobs: JobRead[];
  header: ReactElement;
  emptyState: ReactElement;
  hasFab: boolean;
  onRefresh: () => Promise<unknown>;
}

// FlashList holds its first visible item still when the data changes. With the header as an item,
// a new post appears in view at the top of the feed, and moves nothing for a reader further down.
const HEADER_ITEM = "header";

type FeedItem = typeof HEADER_ITEM | JobRead;

export function FeedList({
  query,
  fallbackJobs,
  header,
  emptyState,
  hasFab,
  onRefresh,
}: FeedListProps): ReactElement {
  const contentStyle = useListContentStyle({ hasFab });
  const [openedAt] = useState(() => new Date());
  const jobs = query.data ?? fallbackJobs;
  const items = useMemo((): FeedItem[] => [HEADER_ITEM, ...jobs], [jobs]);

  function renderItem({ item }: { item: FeedItem }): ReactElement {
    if (item === HEADER_ITEM) return header;
    const isNewPost = parseDate(item.createdAt) > openedAt;
    // Only a new post has a key: it remounts the recycled cell, which starts the transition.
    return (
      <Animated.View
        key={isNewPost ? item.id : undefined}
        entering={isNewPost ? FadeIn : undefined}
        style={styles.section}
      >
        <JobCard job={item} />
      </Animated.View>
    );
  }

  function renderFooter(): ReactElement {
    if (!query.data)
      return (
        <JobListFallback
          query={query}
          hasFallbackJobs={jobs.length > 0}
          skeleton={<CardSkeleton hasPhoto />}
        />
      );
    if (jobs.length === 0) return emptyState;
    return <NextPageRow query={query} />;
  }

  return (
    <VirtualList
      testID="feed"
      data={items}
      keyExtractor={(item) => (item === HEADER_ITEM ? item : item.id)}
      getItemType={(item) => (item === HEADER_ITEM ? item : "job")}
      renderItem={renderItem}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.section}
      onEndReached={() => void loadNextPage(query)}
      onEndReachedThreshold={2}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.gap },
});
