import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/shared/theme";

import { SkeletonBlock } from "./SkeletonBlock";

/** The shape of a `ListRow`, for use inside a `Skeleton`. */
export function SkeletonRow(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={sizes.iconBox} height={sizes.iconBox} />
      <View style={styles.lines}>
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="45%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: 13,
  },
  lines: { flex: 1, gap: spacing.small },
});
