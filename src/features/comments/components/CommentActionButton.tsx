import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radii, sizes, spacing } from "@/shared/theme";
import { AppIcon, type IconName, Touchable } from "@/shared/ui";

interface CommentActionButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Takes one text line in the layout. Its touch target extends beyond that. */
export function CommentActionButton({
  icon,
  label,
  onPress,
}: CommentActionButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppIcon name={icon} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.gap,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.box,
  },
});
