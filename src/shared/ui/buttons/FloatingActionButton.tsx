import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, use } from "react";
import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, COMPACT_MAX_FONT_SCALE, radii, shadows, sizes, spacing } from "@/shared/theme";

import { AppIcon, type IconName } from "../base/AppIcon";
import { useToastInset } from "../overlays/useToastInset";

interface FloatingActionButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** Shows `label` beside the icon. */
  extended?: boolean;
  onPress: () => void;
}

export function FloatingActionButton({
  icon,
  label,
  extended = false,
  onPress,
}: FloatingActionButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottom = spacing.page + (isAboveTabBar ? 0 : insets.bottom);
  useToastInset(bottom + sizes.fab);

  return (
    <FAB
      mode="flat"
      animated={false}
      customSize={sizes.fab}
      color={colors.onPrimary}
      icon={({ size, color }) => <AppIcon name={icon} size={size} color={color} />}
      label={extended ? label : undefined}
      labelMaxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.page,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
