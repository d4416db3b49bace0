import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import {
  colors,
  DISABLED_OPACITY,
  radii,
  sizes,
  tones,
  type ColorName,
  type Tone,
} from "@/shared/theme";

import { AppIcon, type IconName } from "../base/AppIcon";
import { Spinner } from "../base/Spinner";
import { Touchable } from "../base/Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Draws the icon on a filled box. Takes precedence over `color`. */
  tone?: Tone;
  color?: ColorName;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  color = "bodyText",
  loading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const iconColor = tone ? tones[tone].text : colors[color];
  const backgroundColor = tone ? tones[tone].fill : colors.transparent;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled, { backgroundColor }, style]}
    >
      {loading ? (
        <Spinner color={iconColor} />
      ) : (
        <AppIcon name={icon} size={24} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.box,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
