import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, sizes, spacing, TRANSITION_DURATION_MS } from "@/shared/theme";
import { dismissToast, useCurrentToast, useToastAction } from "@/shared/toast/toastStore";

import { setToastHeight, useTopModal } from "./modalStore";
import { useTotalToastInset } from "./useToastInset";
import { AppText } from "../base/AppText";
import { SplitRow } from "../base/SplitRow";
import { TextButton } from "../buttons/TextButton";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const MIN_MESSAGE_WIDTH = 150;

/** Shows the toast of `showToast`: above the bottom bars, or at the top while a modal is open. */
export function Toast(): ReactElement | null {
  const toast = useCurrentToast();
  const action = useToastAction();
  const topModal = useTopModal();
  const safeAreaInsets = useSafeAreaInsets();
  const toastInset = useTotalToastInset();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(dismissToast, action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, action]);

  if (!toast) {
    return null;
  }

  const position = topModal
    ? { top: safeAreaInsets.top + topModal.toastOffset }
    : { bottom: Math.max(toastInset, safeAreaInsets.bottom) + spacing.gap };
  const actionButton = action && (
    <TextButton
      inline
      label={action.label}
      color="inversePrimary"
      onPress={() => {
        dismissToast();
        action.onPress();
      }}
    />
  );

  return (
    <KeyboardStickyView
      enabled={!topModal}
      style={[styles.container, position, !action && styles.nonInteractive]}
    >
      <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)}>
        <View
          role="status"
          onLayout={(event) => setToastHeight(event.nativeEvent.layout.height)}
          style={styles.toast}
        >
          <SplitRow end={actionButton} minStartWidth={MIN_MESSAGE_WIDTH}>
            <AppText variant="bodySmall" color="inverseOnSurface">
              {toast.message}
            </AppText>
          </SplitRow>
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: spacing.page, right: spacing.page },
  nonInteractive: { pointerEvents: "none" },
  toast: {
    minHeight: sizes.button,
    justifyContent: "center",
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: colors.inverseSurface,
  },
});
