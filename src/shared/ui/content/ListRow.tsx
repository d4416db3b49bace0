import type { ReactElement, ReactNode } from "react";
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { colors, spacing, type ColorName, type TextVariant } from "@/shared/theme";

import { AppIcon } from "../base/AppIcon";
import { AppText } from "../base/AppText";
import { SplitRow } from "../base/SplitRow";
import { Touchable } from "../base/Touchable";

export interface ListRowProps extends Pick<
  AccessibilityProps,
  "role" | "aria-label" | "aria-checked" | "aria-expanded"
> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  /** Truncates the title after this many lines. By default the whole title shows. */
  titleLineCount?: number;
  subtitle?: string | null;
  /** 0 shows the whole subtitle. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** An amount or tag beside the text. It moves below the text when the row is narrow. */
  value?: ReactNode;
  /** Puts `value` beside the title only, so that the subtitle and `children` get the full width. */
  valueBesideTitle?: boolean;
  /** Stays at the end of the row. It may hold controls only when the row has no `onPress`. */
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Extra content below the subtitle. */
  children?: ReactNode;
}

const MIN_TITLE_WIDTH = 96;

export function ListRow({
  title,
  titleVariant = "bodyStrong",
  titleColor,
  titleLineCount,
  subtitle,
  subtitleLineCount = 3,
  leading,
  value,
  valueBesideTitle = false,
  trailing,
  chevron = false,
  onPress,
  style,
  children,
  ...touchableProps
}: ListRowProps): ReactElement {
  const titleText = (
    <AppText variant={titleVariant} color={titleColor} numberOfLines={titleLineCount}>
      {title}
    </AppText>
  );
  const details = (
    <>
      {subtitle ? (
        <AppText variant="caption" numberOfLines={subtitleLineCount}>
          {subtitle}
        </AppText>
      ) : null}
      {children ? <View style={styles.details}>{children}</View> : null}
    </>
  );
  const content = (
    <>
      {leading}
      {valueBesideTitle ? (
        <View style={styles.text}>
          <SplitRow end={value} minStartWidth={MIN_TITLE_WIDTH} style={styles.titleRow}>
            {titleText}
          </SplitRow>
          {details}
        </View>
      ) : (
        <SplitRow end={value} style={styles.text}>
          {titleText}
          {details}
        </SplitRow>
      )}
      {trailing}
      {chevron && <AppIcon name="chevron-right" color={colors.outline} />}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }

  return (
    <Touchable {...touchableProps} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: 13,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  titleRow: { alignItems: "flex-start" },
  details: { marginTop: spacing.tiny },
});
