import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { spacing } from "@/shared/theme";

interface SkeletonProps {
  /** `SkeletonBlock`s, arranged in the shape of the content that is loading. */
  children: ReactNode;
}

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.7;
const INFINITE_REPETITIONS = -1;

export function Skeleton({ children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, INFINITE_REPETITIONS, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("ui.loading")}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap },
});
