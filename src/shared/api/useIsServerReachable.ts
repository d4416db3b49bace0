import { create } from "zustand";

const useReachabilityStore = create(() => ({ isReachable: true }));

export function setServerReachable(isReachable: boolean): void {
  useReachabilityStore.setState({ isReachable });
}

/** False while the latest call got no response from the API, or its database was unavailable. */
export function useIsServerReachable(): boolean {
  return useReachabilityStore(({ isReachable }) => isReachable);
}
