import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radii, sizes, spacing } from "@/shared/theme";
import { AppText, Touchable } from "@/shared/ui";

interface CounterButtonProps {
  /** The accessible name, which includes the count. */
  label: string;
  icon: ReactNode;
  count: number;
  onPress: () => void;
}

/** Takes the size of its content in the layout. Its touch target extends beyond that. */
export function CounterButton({ label, icon, count, onPress }: CounterButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon}
      <AppText variant="bodyStrong" color="onSurfaceVariant">
        {count}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.small,
    margin: -spacing.small,
    borderRadius: radii.box,
  },
});
