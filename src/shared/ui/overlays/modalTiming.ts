import { Easing, type WithTimingConfig } from "react-native-reanimated";

import { TRANSITION_DURATION_MS } from "@/shared/theme";

/** With the system's reduced-motion setting, `withTiming` jumps to its end value. */
export const MODAL_TIMING: WithTimingConfig = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
