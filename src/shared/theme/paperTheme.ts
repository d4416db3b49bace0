import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";

import { colors, tones } from "./colors";
import { fontFamilies, typography } from "./typography";

const baseFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 },
});

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: {
    ...baseFonts,
    labelLarge: { ...baseFonts.labelLarge, ...typography.label },
    // react-native-paper-dates uses titleSmall for the month and bodySmall for the days.
    titleSmall: { ...baseFonts.titleSmall, ...typography.heading },
    bodySmall: { ...baseFonts.bodySmall, ...typography.bodyStrong },
  },
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: tones.primary.fill,
    onPrimaryContainer: tones.primary.text,
    background: colors.background,
    onBackground: colors.onSurface,
    surface: colors.surface,
    onSurface: colors.onSurface,
    surfaceVariant: colors.surfaceVariant,
    onSurfaceVariant: colors.onSurfaceVariant,
    outline: colors.outline,
    outlineVariant: colors.outlineVariant,
    error: colors.error,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};
