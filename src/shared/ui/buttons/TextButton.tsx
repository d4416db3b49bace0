import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { colors, DISABLED_OPACITY, radii, sizes, spacing, type ColorName } from "@/shared/theme";

import type { AppButtonProps } from "./AppButton";
import { AppIcon } from "../base/AppIcon";
import { AppText } from "../base/AppText";
import { Spinner } from "../base/Spinner";
import { Touchable } from "../base/Touchable";

interface TextButtonProps extends Omit<AppButtonProps, "variant" | "compact"> {
  color?: ColorName;
  /** Takes the height of one text line in the layout. The touch target keeps its full size. */
  inline?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = "primary",
  icon,
  inline = false,
  loading = false,
  disabled = false,
  requiresConnection = false,
  "aria-label": ariaLabel = label,
  style,
}: TextButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const isUnavailable = disabled || (requiresConnection && !isOnline);

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={isUnavailable || loading}
      onPress={onPress}
      style={[styles.button, inline && styles.inline, isUnavailable && styles.unavailable, style]}
    >
      {loading && <Spinner color={colors[color]} />}
      {icon && !loading && <AppIcon name={icon} size={18} color={colors[color]} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tiny,
    // The margin cancels the padding, so the label aligns with the surrounding content.
    paddingHorizontal: spacing.small,
    marginHorizontal: -spacing.small,
    borderRadius: radii.box,
  },
  inline: { marginVertical: -spacing.gap },
  unavailable: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
