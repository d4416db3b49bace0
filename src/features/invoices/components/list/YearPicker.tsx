import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radii, sizes, spacing } from "@/shared/theme";
import { ActionSheet, AppIcon, AppText, Touchable } from "@/shared/ui";

interface YearPickerProps {
  years: readonly number[];
  value: number;
  onChange: (year: number) => void;
}

export function YearPicker({ years, value, onChange }: YearPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t("invoices.year.label");

  return (
    <>
      <Touchable
        aria-label={`${label}, ${value}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <AppText variant="label">{value}</AppText>
        <AppIcon name="expand-more" size={20} />
      </Touchable>
      <ActionSheet
        visible={isSheetOpen}
        title={label}
        actions={years.map((year) => ({
          label: String(year),
          selected: year === value,
          onPress: () => onChange(year),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tiny,
    paddingLeft: spacing.page,
    paddingRight: spacing.small,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
});
