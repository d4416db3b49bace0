import { useEffect } from "react";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { useServices } from "@/shared/services/useServices";
import { expireSession } from "@/shared/session/sessionStore";
import { useSession } from "@/shared/session/useSession";

import { getOrCreateInstallationToken } from "./installationToken";
import { useIsForeground } from "./useIsForeground";

/** Keeps this phone reachable for the duration of the session. */
export function usePushRegistration(): void {
  const { pushGateway, backgroundFetcher, notificationPresenter, tokenStore, crashReporter } =
    useServices();
  const { signal } = useSession();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // A suspension or a network change can leave the socket half-open, so this reconnects after each.
  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;
    let isCancelled = false;
    getOrCreateInstallationToken()
      .then((token) => {
        if (!isCancelled) pushGateway.register(token);
      })
      .catch(crashReporter.reportError);
    return () => {
      isCancelled = true;
    };
  }, [isOnline, isForeground, pushGateway, crashReporter]);

  useEffect(() => {
    const unsubscribe = pushGateway.onMessage((message) => {
      if (message.type === "unauthenticated") void expireSession(tokenStore);
    });
    return () => {
      unsubscribe();
      pushGateway.unregister();
    };
  }, [pushGateway, tokenStore]);

  // This ends with the session, not on unmount: Android unmounts the app when the user closes it.
  useEffect(() => {
    function handleSessionEnd(): void {
      backgroundFetcher.disableFetch().catch(crashReporter.reportError);
      notificationPresenter.dismissAllNotifications().catch(crashReporter.reportError);
    }

    backgroundFetcher.enableFetch().catch(crashReporter.reportError);
    signal.addEventListener("abort", handleSessionEnd);
    return () => signal.removeEventListener("abort", handleSessionEnd);
  }, [signal, backgroundFetcher, notificationPresenter, crashReporter]);
}
