import type { TextStyle } from "react-native";

/** One family per weight: Android does not select a runtime-loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  figureLarge: { fontFamily: extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  display: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  figure: { fontFamily: extraBold, fontSize: 23, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  titleCompact: { fontFamily: extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The default `maxFontSizeMultiplier`. Above it, single words are wider than a card. */
export const MAX_FONT_SCALE = 2;

/** `maxFontSizeMultiplier` for text in a container that cannot grow, such as the tab bar. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
