import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { colors, MAX_FONT_SCALE, radii, spacing, typography } from "@/shared/theme";
import { AppIcon, AppText, type IconName, Touchable } from "@/shared/ui";

interface ShortcutButtonProps {
  label: string;
  /** A count or an amount. */
  figure?: string;
  /** The text below the figure. It defaults to `label`. */
  caption?: string;
  /** Shown instead of a figure. */
  icon?: IconName;
  onPress: () => void;
}

export function ShortcutButton({
  label,
  figure,
  caption = label,
  icon,
  onPress,
}: ShortcutButtonProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const figureHeight = typography.heading.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={figure}
      onPress={onPress}
      style={styles.button}
    >
      {icon ? (
        <AppIcon name={icon} size={figureHeight} color={colors.primary} />
      ) : (
        <AppText variant="heading" color="primary">
          {figure}
        </AppText>
      )}
      <AppText variant="caption">{caption}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
  },
});
