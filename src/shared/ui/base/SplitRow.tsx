import type { ReactElement, ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { spacing } from "@/shared/theme";

interface SplitRowProps {
  /** An amount, tag or action. It moves to its own line before `children` get too narrow. */
  end: ReactNode;
  /** The least width of `children` beside `end`, at the default font size. */
  minStartWidth?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const MIN_START_WIDTH = 118;

export function SplitRow({
  end,
  minStartWidth = MIN_START_WIDTH,
  style,
  children,
}: SplitRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.row, style]}>
      <View style={[styles.start, { flexBasis: minStartWidth * fontScale }]}>{children}</View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.gap,
    rowGap: spacing.tiny,
  },
  start: { flexGrow: 1, flexShrink: 1 },
});
