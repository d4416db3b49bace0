import { renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { useCommentScroll } from "./useCommentScroll";

it.each([
  { isComposerFocused: true, expectedCallCount: 1 },
  { isComposerFocused: false, expectedCallCount: 0 },
])(
  "scrolls $expectedCallCount times when the keyboard shows with isComposerFocused=$isComposerFocused",
  ({ isComposerFocused, expectedCallCount }) => {
    const scrollRef = { current: { scrollToEnd: jest.fn() } };
    const composerRef = { current: { isFocused: () => isComposerFocused } };
    renderHook(() => useCommentScroll(scrollRef, composerRef, false));

    DeviceEventEmitter.emit("keyboardDidShow");

    expect(scrollRef.current.scrollToEnd).toHaveBeenCalledTimes(expectedCallCount);
  },
);
