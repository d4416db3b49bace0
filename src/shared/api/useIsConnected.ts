import { useIsOnline } from "./useIsOnline";
import { useIsServerReachable } from "./useIsServerReachable";

/** Whether the phone has a network and the server answers. */
export function useIsConnected(): boolean {
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  return isOnline && isServerReachable;
}
