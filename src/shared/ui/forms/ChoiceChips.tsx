import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "@/shared/theme";

import { AppText } from "../base/AppText";
import { Touchable } from "../base/Touchable";

export interface ChoiceChipsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Single-choice chips that wrap. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <AppText variant="captionStrong" color={isSelected ? "onPrimary" : "bodyText"}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  target: {
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.transparent,
  },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget - 2 * spacing.tiny,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
