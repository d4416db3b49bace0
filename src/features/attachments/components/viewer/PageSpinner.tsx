import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/shared/theme";
import { Spinner } from "@/shared/ui";

export function PageSpinner(): ReactElement {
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
