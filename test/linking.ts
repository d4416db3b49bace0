// Stands in for expo-linking. Like its native module, it keeps the latest URL until it is cleared.
import type { URLListener } from "expo-linking";

const listeners = new Set<URLListener>();
let latestUrl: string | null = null;

export const fakeLinking = {
  getLinkingURL: () => latestUrl,
  clearInitialURL: () => {
    latestUrl = null;
  },
  addEventListener: (_type: "url", listener: URLListener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** Delivers a deep link to `path`, such as "/jobs/<id>", whether or not the app is running. */
export function openLink(path: string) {
  const url = `benestare:/${path}`;
  latestUrl = url;
  listeners.forEach((listener) => listener({ url }));
}
