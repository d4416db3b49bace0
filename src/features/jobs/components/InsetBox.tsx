import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/shared/theme";

interface InsetBoxProps {
  gap?: number;
  children: ReactNode;
}

/** A tinted box inside a card or sheet. */
export function InsetBox({ gap = spacing.small, children }: InsetBoxProps): ReactElement {
  return <View style={[styles.box, { gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radii.box,
    backgroundColor: colors.background,
  },
});
