import { noop } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/shared/theme";
import { AppText, ModalLayer, Spinner } from "@/shared/ui";

/** Blocks a form while picked files are converted, so that it cannot be saved without them. */
export function PreparingOverlay(): ReactElement {
  const { t } = useTranslation();

  return (
    <ModalLayer visible onDismiss={noop} style={styles.layer}>
      <View role="dialog" aria-modal aria-label={t("attachments.preparing")} style={styles.card}>
        <Spinner />
        <AppText variant="bodyStrong">{t("attachments.preparing")}</AppText>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: "center" },
  card: {
    alignItems: "center",
    gap: spacing.gap,
    padding: spacing.large,
    borderRadius: radii.bar,
    backgroundColor: colors.surface,
  },
});
