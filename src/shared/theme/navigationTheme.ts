import type { Theme } from "@react-navigation/native";

import { colors } from "./colors";
import { fontFamilies } from "./typography";

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.error,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: "400" },
    medium: { fontFamily: fontFamilies.semiBold, fontWeight: "400" },
    bold: { fontFamily: fontFamilies.bold, fontWeight: "400" },
    heavy: { fontFamily: fontFamilies.extraBold, fontWeight: "400" },
  },
};
