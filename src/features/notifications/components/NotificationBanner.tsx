import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Directions, Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { NotificationRead } from "@/shared/api/schema.generated";
import { colors, radii, shadows, sizes, spacing, TRANSITION_DURATION_MS } from "@/shared/theme";
import { AppText, IconButton, Touchable } from "@/shared/ui";

import { formatPreview } from "../formatPreview";
import { NotificationIcon } from "./NotificationIcon";

const BANNER_DURATION_MS = 5000;

interface NotificationBannerProps {
  notification: NotificationRead;
  onPress: () => void;
  /** Called after BANNER_DURATION_MS, on a swipe up, and by the close button. */
  onDismiss: () => void;
}

export function NotificationBanner({
  notification,
  onPress,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const swipeUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notification.title);
    const timer = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, onDismiss]);

  return (
    <GestureDetector gesture={swipeUp}>
      <Animated.View
        role="alert"
        entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
        style={[styles.banner, { top: insets.top + sizes.headerArea }]}
      >
        <Touchable role="link" onPress={onPress} style={styles.content}>
          <NotificationIcon kind={notification.kind} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" color="inverseOnSurface" numberOfLines={3}>
              {notification.title}
            </AppText>
            <AppText variant="caption" color="outlineVariant" numberOfLines={1}>
              {formatPreview(notification)}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          color="inverseOnSurface"
          label={t("notifications.dismissBanner")}
          onPress={onDismiss}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: spacing.page,
    right: spacing.page,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.small,
    borderRadius: radii.bar,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingLeft: 14,
    paddingVertical: 14,
    borderRadius: radii.bar,
  },
  text: { flex: 1 },
});
