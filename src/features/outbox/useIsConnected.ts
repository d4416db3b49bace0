import { useIsOnline } from "@/shared/api/useIsOnline";
import { useIsServerReachable } from "@/shared/api/useIsServerReachable";

export function useIsConnected(): boolean {
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  return isOnline && isServerReachable;
}
