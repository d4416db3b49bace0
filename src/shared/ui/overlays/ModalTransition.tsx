import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/shared/theme";

import { MODAL_TIMING } from "./modalTiming";
import { useBackPress } from "./useBackPress";

export interface ModalTransitionProps {
  isOpen: boolean;
  /** "slide" moves `children` in from the bottom edge. */
  transition?: "fade" | "slide";
  /** Called for a press on the scrim and for Android's back button. */
  onDismiss: () => void;
  /** Positions `children`. By default they are centred in the safe area. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Animates the scrim and content of a `ModalLayer`. While closing, neither can be reached. */
export function ModalTransition({
  isOpen,
  transition = "fade",
  onDismiss,
  style,
  children,
}: ModalTransitionProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() => {
    if (transition === "fade") {
      return { opacity: progress.get() };
    }
    const offsetPercent = interpolate(progress.get(), [0, 1], [100, 0], "clamp");
    return { transform: [{ translateY: `${offsetPercent}%` }] };
  });

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, MODAL_TIMING));
  }, [isOpen, progress]);

  useBackPress(onDismiss, { isEnabled: isOpen });

  return (
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t("ui.dismiss")}
          onPress={onDismiss}
          style={styles.scrim}
        />
      </Animated.View>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }, style]}>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
      {isOpen && <DoubleTapBlocker />}
    </View>
  );
}

/** Absorbs the second tap of the double tap that opened the layer, which would close or confirm it. */
function DoubleTapBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

const styles = StyleSheet.create({
  closing: { pointerEvents: "none" },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
});
