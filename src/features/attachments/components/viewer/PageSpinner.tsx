import { type ReactElement, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/shared/theme";
import { Spinner } from "@/shared/ui";

// On Android, expo-image uses an HTTP client that has no timeout.
export const LOAD_TIMEOUT_MS = 30_000;

interface PageSpinnerProps {
  /** Each change restarts the timeout. */
  loadedBytes?: number;
  onTimeout: () => void;
}

export function PageSpinner({ loadedBytes, onTimeout }: PageSpinnerProps): ReactElement {
  const reportTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const timer = setTimeout(() => reportTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadedBytes]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.badge}>
        <Spinner color={colors.inverseOnSurface} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center" },
  badge: { padding: spacing.gap, borderRadius: radii.pill, backgroundColor: colors.inverseSurface },
});
