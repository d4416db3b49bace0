import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

import { colors, tones, TRANSITION_DURATION_MS } from "@/shared/theme";

import { AppIcon } from "../base/AppIcon";

interface CheckboxProps {
  checked: boolean;
  locked?: boolean;
}

/**
 * The indicator of a `CheckableRow`, which carries the role and handles the press.
 * Paper's Checkbox is a square glyph of a fixed size, from a second icon font.
 */
export function Checkbox({ checked, locked = false }: CheckboxProps): ReactElement {
  const progress = useDerivedValue(() =>
    withTiming(checked ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  );
  const fillStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));

  if (locked) {
    return (
      <View style={[styles.box, styles.locked]}>
        <AppIcon name="lock" size={14} color={tones.neutral.text} />
      </View>
    );
  }

  return (
    <View>
      <View style={[styles.box, styles.outline, checked && styles.checkedOutline]} />
      <Animated.View style={[styles.box, styles.fill, fillStyle]}>
        <AppIcon name="check" size={18} color={colors.onPrimary} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 24, height: 24, alignItems: "center", justifyContent: "center", borderRadius: 8 },
  outline: { borderWidth: 2, borderColor: colors.outline },
  checkedOutline: { borderColor: colors.primary },
  fill: { position: "absolute", backgroundColor: colors.primary },
  locked: { backgroundColor: tones.neutral.fill },
});
