import { renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { useTimelineScroll } from "./useTimelineScroll";

it.each([
  { isComposerFocused: true, expectedCallCount: 1 },
  { isComposerFocused: false, expectedCallCount: 0 },
])(
  "scrolls $expectedCallCount times when the keyboard shows with isComposerFocused=$isComposerFocused",
  ({ isComposerFocused, expectedCallCount }) => {
    const listRef = { current: { scrollToEnd: jest.fn() } };
    const composerRef = { current: { isFocused: () => isComposerFocused } };
    renderHook(() => useTimelineScroll(listRef, composerRef, false));

    DeviceEventEmitter.emit("keyboardDidShow");

    expect(listRef.current.scrollToEnd).toHaveBeenCalledTimes(expectedCallCount);
  },
);
