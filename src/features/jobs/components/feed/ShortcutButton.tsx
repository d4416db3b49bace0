import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, shadows, sizes, spacing, tones } from "@/shared/theme";
import { AppIcon, AppText, type IconName, Touchable } from "@/shared/ui";

interface ShortcutButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ShortcutButton({ icon, label, onPress }: ShortcutButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppIcon name={icon} size={18} color={tones.primary.text} />
      <AppText variant="captionStrong" tone="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: spacing.tiny,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
