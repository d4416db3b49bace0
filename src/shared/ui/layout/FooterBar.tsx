import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, radii, shadows, spacing } from "@/shared/theme";

import { useBottomPadding } from "./useBottomPadding";
import { useToastInset } from "../overlays/useToastInset";

interface FooterBarProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The bar at the bottom edge of a screen. Toasts appear above it. */
export function FooterBar({ style, children }: FooterBarProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const [height, setHeight] = useState(0);
  useToastInset(height);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 10,
    paddingHorizontal: spacing.page,
    paddingTop: 14,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    backgroundColor: colors.surface,
    boxShadow: shadows.footer,
  },
});
