import { type RefObject, useCallback, useEffect, useRef } from "react";
import { Keyboard, type ScrollView, type TextInput } from "react-native";

// The comments grow after a scroll is asked for: a sent one renders later, and earlier ones load.
const FOLLOW_DURATION_MS = 1500;

interface CommentScroll {
  scrollToComments: () => void;
  /** The `onLayout` of the comments, which end the scroll view. */
  handleCommentsLayout: () => void;
}

export function useCommentScroll(
  scrollRef: RefObject<Pick<ScrollView, "scrollToEnd"> | null>,
  composerRef: RefObject<Pick<TextInput, "isFocused"> | null>,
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

  // The keyboard's inset exists only once the keyboard is shown.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (composerRef.current?.isFocused()) scrollToComments();
    });
    return () => subscription.remove();
  }, [composerRef, scrollToComments]);

  function handleCommentsLayout(): void {
    if (Date.now() < followDeadlineRef.current) scrollRef.current?.scrollToEnd();
  }

  return { scrollToComments, handleCommentsLayout };
}
