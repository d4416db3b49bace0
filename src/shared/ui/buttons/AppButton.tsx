import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { colors, DISABLED_OPACITY, radii, sizes, spacing, tones } from "@/shared/theme";

import { AppIcon, type IconName } from "../base/AppIcon";
import { AppText } from "../base/AppText";
import { Spinner } from "../base/Spinner";
import { Touchable } from "../base/Touchable";

const VARIANT_COLORS = {
  primary: tones.solid,
  tonal: tones.primary,
  neutral: tones.neutral,
  danger: tones.error,
  dangerSolid: { text: colors.onPrimary, fill: colors.error },
};

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline. Render a `ConnectionHint` beside it. */
  requiresConnection?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = "primary",
  icon,
  compact = false,
  loading = false,
  disabled = false,
  requiresConnection = false,
  "aria-label": ariaLabel = label,
  style,
}: AppButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const isUnavailable = disabled || (requiresConnection && !isOnline);
  const { text: textColor, fill: backgroundColor } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={isUnavailable || loading}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        isUnavailable && styles.unavailable,
        { backgroundColor },
        style,
      ]}
    >
      {loading && <Spinner color={textColor} />}
      {icon && !loading && <AppIcon name={icon} size={20} color={textColor} />}
      <AppText
        variant={compact ? "label" : "bodyBold"}
        align="center"
        style={[styles.label, { color: textColor }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: 2,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 6, borderRadius: radii.box },
  unavailable: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
