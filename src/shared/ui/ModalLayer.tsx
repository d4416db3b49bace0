import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Modal, Portal } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";

import { colors, radii, TRANSITION_DURATION_MS } from "@/shared/theme";

import { registerOpenModal } from "./modalStore";

interface ModalLayerProps {
  visible: boolean;
  /** Called for a press on the scrim and for Android's back button. */
  onDismiss: () => void;
  /** Positions `children` on the screen. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of sheets and dialogs. The portal mounts on opening, so the newest layer is on top. */
export function ModalLayer({
  visible,
  onDismiss,
  style,
  children,
}: ModalLayerProps): ReactElement | null {
  const { t } = useTranslation();
  const isScreenFocused = useIsFocused();
  const isOpen = visible && isScreenFocused;

  useLayoutEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return registerOpenModal();
  }, [isOpen]);

  if (!isOpen) {
    return null;
  }

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("ui.dismiss")}
        style={style}
        contentContainerStyle={styles.surface}
      >
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  surface: { borderRadius: radii.bar },
});
