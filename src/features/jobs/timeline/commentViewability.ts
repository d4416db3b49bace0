import type { FlashListProps, ViewToken } from "@shopify/flash-list";

import type { CommentRead } from "@/shared/api/schema.generated";

import type { TimelineItem } from "./buildTimeline";

// The second threshold is for a comment that is taller than the list.
const VIEWABILITY_THRESHOLDS = [
  { itemVisiblePercentThreshold: 90 },
  { viewAreaCoveragePercentThreshold: 50 },
];

/** Returns the list's `viewabilityConfigCallbackPairs`, which report each comment on screen. */
export function buildViewabilityPairs(
  onCommentSeen: (comment: CommentRead) => void,
): FlashListProps<TimelineItem>["viewabilityConfigCallbackPairs"] {
  function reportComments({ viewableItems }: { viewableItems: ViewToken<TimelineItem>[] }): void {
    for (const { item } of viewableItems) {
      if (item.type === "comment") onCommentSeen(item.comment);
    }
  }

  return VIEWABILITY_THRESHOLDS.map((threshold) => ({
    viewabilityConfig: { ...threshold, minimumViewTime: 0 },
    onViewableItemsChanged: reportComments,
  }));
}
