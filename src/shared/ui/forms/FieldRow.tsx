import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/shared/theme";

interface FieldRowProps {
  children: ReactNode;
}

const MIN_FIELD_WIDTH = 150;

/** Lays form fields out side by side, or stacked on a narrow screen or with a large system font. */
export function FieldRow({ children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
