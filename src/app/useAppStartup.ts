import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import type { AppServices } from "@/shared/services/AppServices";
import { restoreSession } from "@/shared/session/sessionStore";
import { fontAssets } from "@/shared/theme";

/** Loads the fonts and the stored session behind the splash screen. Returns true when done. */
export function useAppStartup({ tokenStore, crashReporter }: AppServices): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreSession(tokenStore)
      .catch(crashReporter.reportError)
      .then(() => setIsSessionRestored(true));
  }, [tokenStore, crashReporter]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
