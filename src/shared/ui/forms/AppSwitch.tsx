import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, sizes } from "@/shared/theme";

import { SwitchIndicator } from "./SwitchIndicator";
import { Touchable } from "../base/Touchable";

interface AppSwitchProps {
  /** The accessible name. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function AppSwitch({
  label,
  checked,
  onChange,
  disabled = false,
}: AppSwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <SwitchIndicator checked={checked} disabled={disabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    borderRadius: radii.box,
    backgroundColor: colors.transparent,
  },
});
