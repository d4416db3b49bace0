import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useCallback, useEffect, useState } from "react";

import type { NotificationRead } from "@/shared/api/schema.generated";
import { useServices } from "@/shared/services/useServices";

import { isTargetOpen } from "./notificationRoutes";
import { isAppInForeground } from "./useIsForeground";

interface BannerState {
  notification: NotificationRead | null;
  dismissBanner: () => void;
}

/** Holds the latest foreground push, unless the open screen already shows what it is about. */
export function useBannerNotification(): BannerState {
  const { pushGateway } = useServices();
  const navigation = use(NavigationContainerRefContext);
  const [notification, setNotification] = useState<NotificationRead | null>(null);
  const dismissBanner = useCallback(() => setNotification(null), []);

  useEffect(
    () =>
      pushGateway.onMessage((message) => {
        if (message.type !== "push" || !isAppInForeground()) return;
        if (isTargetOpen(message.notification, navigation?.getCurrentRoute())) return;
        setNotification(message.notification);
      }),
    [pushGateway, navigation],
  );

  return { notification, dismissBanner };
}
