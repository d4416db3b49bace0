import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { colors, radii, spacing } from "@/shared/theme";

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps one row of a virtualized list so that consecutive rows look like a single card. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactElement {
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider bold style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    overflow: "hidden",
    // Android reads a removed width as NaN and then clips away the content of a recycled row.
    borderTopWidth: 0,
    borderBottomWidth: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { marginHorizontal: spacing.page },
});
