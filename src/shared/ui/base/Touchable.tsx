import type { ReactElement, ReactNode } from "react";
import type { AccessibilityProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { colors } from "@/shared/theme";
import { expireToastAction } from "@/shared/toast/toastStore";

import { useIsControlLocked } from "./ControlLock";

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, and press feedback clipped to the `borderRadius` of `style`. */
export function Touchable({
  role = "button",
  onPress,
  disabled = false,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  const isLocked = useIsControlLocked();

  function handlePress(): void {
    expireToastAction();
    onPress();
  }

  return (
    <TouchableRipple
      {...rippleProps}
      borderless
      role={role}
      disabled={disabled || isLocked}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={handlePress}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
