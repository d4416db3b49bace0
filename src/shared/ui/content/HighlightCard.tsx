import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { gradients, radii, spacing } from "@/shared/theme";

interface HighlightCardProps {
  children: ReactNode;
}

/** A gradient card. Its text uses the colours `onPrimary` and `onPrimaryVariant`. */
export function HighlightCard({ children }: HighlightCardProps): ReactElement {
  return (
    <LinearGradient colors={gradients.highlight} start={[0, 0]} end={[1, 1]} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: 18, borderRadius: radii.highlight },
});
