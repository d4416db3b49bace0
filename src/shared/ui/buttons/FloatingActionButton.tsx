import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, shadows, sizes, spacing } from "@/shared/theme";

import { AppIcon, type IconName } from "../base/AppIcon";
import { Touchable } from "../base/Touchable";
import { useToastInset } from "../overlays/useToastInset";

interface FloatingActionButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function FloatingActionButton({
  icon,
  label,
  onPress,
}: FloatingActionButtonProps): ReactElement {
  const bottom = useSafeAreaInsets().bottom + spacing.page;
  useToastInset(bottom + sizes.fab);

  return (
    <View style={[styles.container, { bottom }]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <AppIcon name={icon} size={30} color={colors.onPrimary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    right: spacing.page,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  button: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
});
