import { useEffect } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { TRANSITION_DURATION_MS } from "@/shared/theme";

/** Animates from 0 to 1 once after mounting. With reduced motion it jumps. */
export function useMountProgress(): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);

  return progress;
}
