import { openURL } from "expo-linking";
import { getCustomTabsSupportingBrowsersAsync, openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import type { UrlOpener } from "@/shared/services/AppServices";

/** Without a package, Android gives a verified app link to this app instead of a browser. */
async function findBrowserPackage(): Promise<string | undefined> {
  if (Platform.OS !== "android") return undefined;
  const { preferredBrowserPackage, browserPackages } = await getCustomTabsSupportingBrowsersAsync();
  return preferredBrowserPackage ?? browserPackages[0];
}

export const deviceUrlOpener: UrlOpener = {
  openUrl: openURL,
  openInBrowser: async (url) =>
    openBrowserAsync(url, { browserPackage: await findBrowserPackage() }),
};
