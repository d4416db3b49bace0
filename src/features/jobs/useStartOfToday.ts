import { startOfToday } from "date-fns/startOfToday";
import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToDayChange(onDayChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleMidnightCheck(): void {
    timeoutId = setTimeout(checkDay, startOfTomorrow().getTime() - Date.now());
  }

  function checkDay(): void {
    clearTimeout(timeoutId);
    scheduleMidnightCheck();
    onDayChange();
  }

  scheduleMidnightCheck();
  // Timers are suspended in the background, where the time zone can change too.
  const appStateSubscription = AppState.addEventListener("change", checkDay);

  return () => {
    clearTimeout(timeoutId);
    appStateSubscription.remove();
  };
}

/** Returns the last local midnight in epoch milliseconds, and re-renders at the next one. */
export function useStartOfToday(): number {
  return useSyncExternalStore(subscribeToDayChange, () => startOfToday().getTime());
}
