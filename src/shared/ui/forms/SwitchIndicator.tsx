import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolateColor, useAnimatedStyle } from "react-native-reanimated";

import { colors, DISABLED_OPACITY, radii } from "@/shared/theme";

import { useToggleProgress } from "./useToggleProgress";

interface SwitchIndicatorProps {
  checked: boolean;
  disabled: boolean;
}

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const TRACK_COLORS = [colors.inactive, colors.primary];
const THUMB_SIZE = 22;
const CHECKED_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The track and thumb of `AppSwitch` and `SwitchRow`, which carry the role and handle the press. */
export function SwitchIndicator({ checked, disabled }: SwitchIndicatorProps): ReactElement {
  const progress = useToggleProgress(checked);
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], TRACK_COLORS),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * CHECKED_THUMB_OFFSET }],
  }));

  return (
    <Animated.View style={[styles.track, disabled && styles.disabled, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  disabled: { opacity: DISABLED_OPACITY },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
