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
const CHEVRON_SIZE = 18;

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
  const timeLabel = (
    <View style={styles.time}>
      <AppText variant="caption">{formatTime(time)}</AppText>
      <View style={styles.chevron}>
        {onPress && <AppIcon name="chevron-right" size={CHEVRON_SIZE} color={colors.outline} />}
      </View>
    </View>
  );
  const summary = (
    <>
      <TonalIcon icon={icon} tone={tone} shape="circle" size={ICON_SIZE} />
      <SplitRow end={timeLabel} minStartWidth={100} style={styles.text}>
        <AppText variant="bodySmall" color="onSurface">
          {title}
        </AppText>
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
  time: { flexDirection: "row", alignItems: "center" },
  chevron: { width: CHEVRON_SIZE, marginRight: -6 },
  details: { marginTop: 6, marginLeft: ICON_SIZE + spacing.gap },
});
