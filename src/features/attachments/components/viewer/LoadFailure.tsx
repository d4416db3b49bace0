import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { colors, radii, spacing } from "@/shared/theme";
import { AppText, TextButton } from "@/shared/ui";

interface LoadFailureProps {
  message: string;
  onRetry: () => void;
}

/** A bar at the foot of a viewer page, which leaves the page's cached thumbnail visible. */
export function LoadFailure({ message, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <View style={styles.bar}>
      <View style={styles.text}>
        <AppText role="alert" variant="label">
          {message}
        </AppText>
        {!isOnline && <AppText variant="caption">{t("ui.connectionRequired")}</AppText>}
      </View>
      <TextButton label={t("common.retry")} requiresConnection onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    right: spacing.page,
    bottom: spacing.small,
    left: spacing.page,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.small,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
});
