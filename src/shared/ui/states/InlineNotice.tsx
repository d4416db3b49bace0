import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_FONT_SCALE, radii, spacing, tones, typography, type Tone } from "@/shared/theme";

import { AppIcon, type IconName } from "../base/AppIcon";
import { AppText } from "../base/AppText";
import { SplitRow } from "../base/SplitRow";

interface InlineNoticeProps {
  message: string;
  /** Screen readers announce the tone "error" as an alert. */
  tone?: Tone;
  icon?: IconName;
  /** An inline `TextButton`. */
  action?: ReactNode;
}

export function InlineNotice({
  message,
  tone = "neutral",
  icon,
  action,
}: InlineNoticeProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography.captionStrong.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].fill }]}>
      {icon && <AppIcon name={icon} size={lineHeight} color={tones[tone].text} />}
      <SplitRow end={action} style={styles.content}>
        <AppText role={tone === "error" ? "alert" : undefined} variant="captionStrong" tone={tone}>
          {message}
        </AppText>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.small,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.box,
  },
  content: { flex: 1 },
});
