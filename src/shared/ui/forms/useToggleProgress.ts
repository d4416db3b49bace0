import { useDerivedValue, withTiming, type DerivedValue } from "react-native-reanimated";

import { TRANSITION_DURATION_MS } from "@/shared/theme";

/** Animates to 1 while `isOn` is true and to 0 otherwise. With reduced motion it jumps. */
export function useToggleProgress(isOn: boolean): DerivedValue<number> {
  return useDerivedValue<number>(() =>
    withTiming(isOn ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  );
}
