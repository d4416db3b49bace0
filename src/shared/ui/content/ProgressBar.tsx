import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";

import { radii } from "@/shared/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
}

const BAR_HEIGHT = 6;

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  return (
    <View style={styles.frame}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        style={styles.track}
        fillStyle={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: BAR_HEIGHT, alignSelf: "stretch" },
  track: { height: BAR_HEIGHT, borderRadius: radii.pill },
  fill: { borderRadius: radii.pill },
});
