import { Platform } from "react-native";

import type { TokenStore } from "@/shared/services/AppServices";
import type { NotificationServices } from "@/shared/services/notifications";

import { createBackgroundTaskFetcher } from "./backgroundTaskFetcher";
import { createLocalNotificationPresenter } from "./localNotificationPresenter";
import { presentMissedNotifications } from "./presentMissedNotifications";
import { WebSocketPushGateway } from "./WebSocketPushGateway";

export function createDeviceNotificationServices(
  apiUrl: string,
  tokenStore: TokenStore,
): NotificationServices {
  const platform = Platform.OS === "ios" ? "ios" : "android";
  const notificationPresenter = createLocalNotificationPresenter();
  return {
    pushGateway: new WebSocketPushGateway({ apiUrl, tokenStore, platform }),
    notificationPresenter,
    backgroundFetcher: createBackgroundTaskFetcher(() =>
      presentMissedNotifications({ apiUrl, tokenStore, notificationPresenter }),
    ),
  };
}
