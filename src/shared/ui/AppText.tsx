import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import {
  colors,
  tones,
  typography,
  type ColorName,
  type TextVariant,
  type Tone,
} from "@/shared/theme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses the text colour of a tone. Takes precedence over `color`. */
  tone?: Tone;
  align?: TextStyle["textAlign"];
}

const VARIANT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: "bodyText",
  bodySmall: "bodyText",
  caption: "onSurfaceVariant",
};

export function AppText({
  variant = "body",
  color = VARIANT_COLORS[variant] ?? "onSurface",
  tone,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textColor = tone ? tones[tone].text : colors[color];

  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
    />
  );
}
