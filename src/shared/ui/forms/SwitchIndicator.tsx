import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { DISABLED_OPACITY } from "@/shared/theme";

interface SwitchIndicatorProps {
  checked: boolean;
  disabled: boolean;
}

/** The visible part of `AppSwitch` and `SwitchRow`, whose larger targets handle the press. */
export function SwitchIndicator({ checked, disabled }: SwitchIndicatorProps): ReactElement {
  return (
    <View aria-hidden style={[styles.indicator, disabled && styles.disabled]}>
      <Switch value={checked} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
  disabled: { opacity: DISABLED_OPACITY },
});
