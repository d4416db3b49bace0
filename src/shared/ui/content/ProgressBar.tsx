import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "@/shared/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    alignSelf: "stretch",
    borderRadius: radii.pill,
    backgroundColor: colors.outlineVariant,
  },
  fill: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.primary },
});
