import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, tones, type Tone } from "@/shared/theme";

import { AppIcon, type IconName } from "../base/AppIcon";
import { AppText } from "../base/AppText";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = "neutral", icon }: TagProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
        {icon && <AppIcon name={icon} size={14} color={tones[tone].text} />}
        <AppText variant="tag" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row container keeps the tag at its content width inside a column.
  container: { flexDirection: "row", maxWidth: "100%" },
  tag: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tiny,
    paddingHorizontal: 9,
    paddingVertical: spacing.tiny,
    borderRadius: radii.box,
  },
  label: { flexShrink: 1 },
});
