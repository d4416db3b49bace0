import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, shadows } from "@/shared/theme";

import { CardListItem } from "./CardListItem";

interface CardListProps {
  children: ReactNode;
}

/** A card of a few rows with dividers. A long list uses `VirtualList` with `CardListItem`. */
export function CardList({ children }: CardListProps): ReactElement {
  const rows = Children.toArray(children);

  return (
    <View style={styles.card}>
      {Children.map(rows, (row, index) => (
        <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardListItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: shadows.card },
});
