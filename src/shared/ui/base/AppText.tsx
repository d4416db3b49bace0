import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  tones,
  typography,
  type ColorName,
  type TextVariant,
  type Tone,
} from "@/shared/theme";

import { useAnnouncement } from "./useAnnouncement";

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

/** These variants hold amounts, which must not wrap, and are legible without full scaling. */
const LARGE_VARIANTS: TextVariant[] = ["figureLarge", "display", "figure"];

export function AppText({
  variant = "body",
  color = VARIANT_COLORS[variant] ?? "onSurface",
  tone,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textColor = tone ? tones[tone].text : colors[color];
  const maxFontScale = LARGE_VARIANTS.includes(variant) ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE;
  const { role, children } = textProps;
  // Neither VoiceOver nor TalkBack speaks an alert because of its role.
  useAnnouncement(role === "alert" && typeof children === "string" ? children : null);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
    />
  );
}
