import { type RefObject, useCallback, useEffect, useRef } from "react";
import type { ScrollView } from "react-native";

// The comments grow after a scroll is asked for: a sent one renders later, and earlier ones load.
const FOLLOW_DURATION_MS = 1500;

interface CommentScroll {
  scrollToComments: () => void;
  /** The `onLayout` of the comments, which end the scroll view. */
  handleCommentsLayout: () => void;
}

export function useCommentScroll(
  scrollRef: RefObject<ScrollView | null>,
  startsAtComments: boolean,
): CommentScroll {
  const followDeadlineRef = useRef(0);

  const scrollToComments = useCallback(() => {
    followDeadlineRef.current = Date.now() + FOLLOW_DURATION_MS;
    scrollRef.current?.scrollToEnd();
  }, [scrollRef]);

  useEffect(() => {
    if (startsAtComments) scrollToComments();
  }, [startsAtComments, scrollToComments]);

  function handleCommentsLayout(): void {
    if (Date.now() < followDeadlineRef.current) scrollRef.current?.scrollToEnd();
  }

  return { scrollToComments, handleCommentsLayout };
}
