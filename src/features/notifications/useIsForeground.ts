import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** "inactive" counts as foreground: iOS reports it while a system dialog covers the app. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== "background";
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}
