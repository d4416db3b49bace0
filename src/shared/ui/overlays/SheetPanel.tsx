import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from "@/shared/theme";

import { useToastHeight } from "./modalStore";
import { useDragToClose } from "./useDragToClose";
import { AppText } from "../base/AppText";
import { IconButton } from "../buttons/IconButton";
import { useBottomPadding } from "../layout/useBottomPadding";

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** An avatar before the title. */
  leading?: ReactNode;
  /** Called for the close button, a downward drag, a press on the scrim and Android's back button. */
  onClose: () => void;
  /** "plain" is for `children` that scroll by themselves. They get no margins. */
  body?: "scroll" | "plain";
  /** Stays visible below the scrolling `children` and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The visible part of a `BottomSheet`. It grows with the keyboard until it fills the screen. */
export function SheetPanel({
  title,
  subtitle,
  leading,
  onClose,
  body = "scroll",
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  // A tall sheet ends below the toast, which would otherwise cover its Close button.
  const topMargin = useSafeAreaInsets().top + useToastHeight() + spacing.gap;
  const maxHeight = useSafeAreaFrame().height - topMargin;
  const bottomPadding = useBottomPadding();
  const { dragGesture, dragOffset } = useDragToClose(onClose);
  // keyboardOffset runs from 0 to the negated height of the keyboard.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const animatedStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomPadding, spacing.gap - keyboardOffset.get()),
    transform: [{ translateY: dragOffset.get() }],
  }));

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.panel, { maxHeight }, animatedStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View>
          <View style={styles.handle} />
          <View style={styles.header}>
            {leading ? <View style={styles.leading}>{leading}</View> : null}
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="close" tone="neutral" label={t("ui.close")} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {body === "plain" ? (
        children
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.section}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.section}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.gap,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginVertical: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  header: { flexDirection: "row", gap: spacing.gap, paddingHorizontal: 20 },
  leading: { height: sizes.touchTarget, justifyContent: "center" },
  titles: { flex: 1, justifyContent: "center", gap: 2 },
  section: { gap: spacing.gap, paddingHorizontal: 20 },
});
