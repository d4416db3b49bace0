import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing, type Tone } from "@/shared/theme";

import { ModalLayer } from "./ModalLayer";
import type { IconName } from "../base/AppIcon";
import { AppText } from "../base/AppText";
import { AppButton } from "../buttons/AppButton";
import { TonalIcon } from "../content/TonalIcon";
import { ConnectionHint } from "../states/ConnectionHint";

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  icon?: IconName;
  iconTone?: Tone;
  confirmLabel: string;
  confirmDisabled?: boolean;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner in the confirm button and prevents dismissal. */
  loading?: boolean;
  requiresConnection?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Details below the message. A confirmation with a text field is a `BottomSheet`. */
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  confirmDisabled = false,
  cancelLabel,
  destructive = false,
  icon = destructive ? "warning-amber" : "help-outline",
  iconTone = destructive ? "error" : "primary",
  loading = false,
  requiresConnection = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - insets.bottom - 2 * spacing.page;

  function handleDismiss(): void {
    if (!loading) {
      onCancel();
    }
  }

  return (
    <ModalLayer
      visible={visible}
      toastOffset={spacing.tiny}
      onDismiss={handleDismiss}
      style={styles.layer}
    >
      <View role="dialog" aria-modal aria-label={title} style={[styles.dialog, { maxHeight }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.icon}>
            <TonalIcon icon={icon} tone={iconTone} size={56} />
          </View>
          <View style={styles.group}>
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            <AppText color="onSurfaceVariant" align="center">
              {message}
            </AppText>
          </View>
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <AppButton
            label={confirmLabel}
            variant={destructive ? "dangerSolid" : "primary"}
            loading={loading}
            disabled={confirmDisabled}
            requiresConnection={requiresConnection}
            onPress={onConfirm}
          />
          {requiresConnection && <ConnectionHint />}
          <AppButton
            label={cancelLabel ?? t("ui.cancel")}
            variant="neutral"
            disabled={loading}
            onPress={onCancel}
          />
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { paddingHorizontal: spacing.large },
  dialog: { overflow: "hidden", borderRadius: radii.bar, backgroundColor: colors.surface },
  content: { gap: spacing.page, paddingHorizontal: 20, paddingTop: 20 },
  buttons: { gap: spacing.small, padding: 20, paddingTop: spacing.page },
  icon: { alignItems: "center", paddingTop: spacing.tiny },
  group: { gap: spacing.small },
});
