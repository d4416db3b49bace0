import { type RefObject, useCallback, useEffect, useRef } from "react";
import { Keyboard, type TextInput } from "react-native";

// The timeline grows after a scroll is requested: a sent comment renders later, and others load.
const FOLLOW_DURATION_MS = 1500;

interface Scrollable {
  scrollToEnd: (options: { animated: boolean }) => void;
}

interface TimelineScroll {
  scrollToEnd: () => void;
  /** The list's `onContentSizeChange`. */
  handleContentSizeChange: () => void;
}

export function useTimelineScroll(
  listRef: RefObject<Scrollable | null>,
  composerRef: RefObject<Pick<TextInput, "isFocused"> | null>,
  startsAtEnd: boolean,
): TimelineScroll {
  const followDeadlineRef = useRef(0);

  const scrollToEnd = useCallback(() => {
    followDeadlineRef.current = Date.now() + FOLLOW_DURATION_MS;
    listRef.current?.scrollToEnd({ animated: true });
  }, [listRef]);

  useEffect(() => {
    if (startsAtEnd) scrollToEnd();
  }, [startsAtEnd, scrollToEnd]);

  // The list has its final height only once the keyboard is shown.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (composerRef.current?.isFocused()) scrollToEnd();
    });
    return () => subscription.remove();
  }, [composerRef, scrollToEnd]);

  function handleContentSizeChange(): void {
    if (Date.now() < followDeadlineRef.current) listRef.current?.scrollToEnd({ animated: true });
  }

  return { scrollToEnd, handleContentSizeChange };
}
