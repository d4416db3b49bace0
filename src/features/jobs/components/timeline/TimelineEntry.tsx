import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "@/shared/i18n/useFormatters";
import { colors, radii, sizes, spacing, type Tone } from "@/shared/theme";
import { AppIcon, AppText, type IconName, SplitRow, TonalIcon, Touchable } from "@/shared/ui";

interface TimelineEntryProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
  time: number;
  onPress?: () => void;
  /** Shown below the title and aligned with it. */
  children?: ReactNode;
}

const ICON_SIZE = 28;

export function TimelineEntry({
  icon,
  tone,
  title,
  caption,
  time,
  onPress,
  children,
}: TimelineEntryProps): ReactElement {
  const { formatTime } = useFormatters();
  const summary = (
    <>
      <TonalIcon icon={icon} tone={tone} shape="circle" size={ICON_SIZE} />
      <SplitRow end={<AppText variant="caption">{formatTime(time)}</AppText>} style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodySmall" color="onSurface" style={styles.title}>
            {title}
          </AppText>
          {onPress && <AppIcon name="chevron-right" size={18} color={colors.outline} />}
        </View>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </SplitRow>
    </>
  );

  return (
    <>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      {children ? <View style={styles.details}>{children}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    // The margin cancels the padding, which only enlarges the touch target.
    margin: -6,
    padding: 6,
    borderRadius: radii.box,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center" },
  title: { flexShrink: 1 },
  details: { marginTop: 6, marginLeft: ICON_SIZE + spacing.gap },
});
