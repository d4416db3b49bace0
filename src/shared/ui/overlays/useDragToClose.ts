import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue, withDelay, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION_DURATION_MS } from "@/shared/theme";
import { expireToastAction } from "@/shared/toast/toastStore";

import { MODAL_TIMING } from "./modalTiming";

interface DragToClose {
  dragGesture: PanGesture;
  /** The distance in points by which the sheet is pulled down. */
  dragOffset: SharedValue<number>;
}

const MIN_DRAG_DISTANCE = 10;
const CLOSE_DISTANCE = 100;
const CLOSE_POINTS_PER_SECOND = 800;

/** Calls `onClose` after a long or fast downward drag. After any other drag the sheet returns. */
export function useDragToClose(onClose: () => void): DragToClose {
  const dragOffset = useSharedValue(0);

  function closeSheet(): void {
    expireToastAction();
    onClose();
  }

  const dragGesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .activeOffsetY(MIN_DRAG_DISTANCE)
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_POINTS_PER_SECOND) {
        scheduleOnRN(closeSheet);
        // The offset is reset in case the sheet reopens before it unmounts.
        dragOffset.set(withDelay(TRANSITION_DURATION_MS, withTiming(0, MODAL_TIMING)));
      } else {
        dragOffset.set(withTiming(0, MODAL_TIMING));
      }
    });

  return { dragGesture, dragOffset };
}
