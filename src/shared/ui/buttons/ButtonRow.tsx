import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { COMPACT_MAX_FONT_SCALE, spacing } from "@/shared/theme";

interface ButtonRowProps {
  /** Sizes the first button to its label. By default all buttons have the same width. */
  narrowFirst?: boolean;
  children: ReactNode;
}

/** Lays buttons out side by side, or stacked when the system font is large. */
export function ButtonRow({ narrowFirst = false, children }: ButtonRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  if (fontScale > COMPACT_MAX_FONT_SCALE) {
    return <View style={styles.column}>{children}</View>;
  }

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, index) => (
        <View key={index} style={narrowFirst && index === 0 ? styles.narrowCell : styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.small },
  row: { flexDirection: "row", gap: spacing.gap },
  cell: { flex: 1 },
  narrowCell: { minWidth: 92 },
});
