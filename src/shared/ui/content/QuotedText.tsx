import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/shared/theme";

import { AppText } from "../base/AppText";

interface QuotedTextProps {
  text: string;
  numberOfLines?: number;
}

/** A user's own words, such as the reason of a rejection. */
export function QuotedText({ text, numberOfLines }: QuotedTextProps): ReactElement {
  return (
    <View style={styles.box}>
      <AppText variant="bodySmall" numberOfLines={numberOfLines}>{`“${text}”`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radii.box,
    backgroundColor: colors.background,
  },
});
