// Stands in for expo-linking. Like its native module, it keeps the latest URL until it is cleared.
import type { URLListener } from "expo-linking";
import { useSyncExternalStore } from "react";

const listeners = new Set<URLListener>();
let latestUrl: string | null = null;

function subscribe(listener: URLListener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const fakeLinking = {
  useLinkingURL: () => useSyncExternalStore(subscribe, () => latestUrl),
  getLinkingURL: () => latestUrl,
  clearInitialURL: () => {
    latestUrl = null;
  },
  addEventListener: (_type: "url", listener: URLListener) => ({ remove: subscribe(listener) }),
};

/** Delivers a deep link to `path`, which is like "/jobs/<id>" or a whole https URL. */
export function openLink(path: string) {
  const url = path.startsWith("/") ? `benestare:/${path}` : path;
  latestUrl = url;
  listeners.forEach((listener) => listener({ url }));
}
