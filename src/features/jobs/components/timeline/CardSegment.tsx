import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/shared/theme";

interface CardSegmentProps {
  position: "top" | "middle" | "bottom";
  children: ReactNode;
}

/** A part of the timeline's card, which a virtualized list draws one row at a time. */
export function CardSegment({ position, children }: CardSegmentProps): ReactElement {
  return <View style={[styles.segment, styles[position]]}>{children}</View>;
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  top: {
    paddingTop: spacing.page,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  middle: {},
  bottom: {
    gap: spacing.gap,
    minHeight: radii.card,
    paddingBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
