import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, COMPACT_MAX_FONT_SCALE, radii, shadows, spacing } from "@/shared/theme";

import { AppText } from "../base/AppText";
import { Touchable } from "../base/Touchable";
import { useIsCompactLayout } from "../base/useIsCompactLayout";
import { CountBadge } from "../content/CountBadge";

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isCompactLayout = useIsCompactLayout();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompactLayout && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color="onSurfaceVariant"
                tone={isSelected ? "primary" : undefined}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
              <CountBadge count={option.badgeCount ?? 0} variant="alert" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  // A segment is at least as wide as its label, and wraps to the next line if it does not fit.
  target: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.tiny,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.input - spacing.tiny,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.segment },
  label: { flexShrink: 1 },
});
