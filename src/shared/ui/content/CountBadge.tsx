import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, COMPACT_MAX_FONT_SCALE, radii } from "@/shared/theme";

import { AppText } from "../base/AppText";

interface CountBadgeProps {
  count: number;
  /** "alert" is the smaller red badge of the tab bar. */
  variant?: "primary" | "alert";
}

const MAX_DISPLAYED_COUNT = 99;
const MAX_FONT_SCALES = { primary: COMPACT_MAX_FONT_SCALE, alert: 1 };

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, variant = "primary" }: CountBadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }

  return (
    <View style={[styles.badge, styles[variant]]}>
      <AppText variant="tag" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
  primary: { minWidth: 26, minHeight: 24, backgroundColor: colors.primary },
  alert: { minWidth: 19, minHeight: 19, backgroundColor: colors.error },
});
