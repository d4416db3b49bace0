import { WebSocketPushGateway } from "@/platform/notifications/WebSocketPushGateway";
import type { NotificationServices } from "@/shared/services/notifications";

import { browserTokenStore } from "./browserTokenStore";
import { FakeBackgroundFetcher } from "../fakes/FakeBackgroundFetcher";
import { FakeNotificationPresenter } from "../fakes/FakeNotificationPresenter";

/** The socket is real. `?notificationPermission=denied` or `=undetermined` previews that state. */
export function createPreviewNotificationServices(apiUrl: string): NotificationServices {
  const notificationPresenter = new FakeNotificationPresenter();
  const permission = new URLSearchParams(window.location.search).get("notificationPermission");
  if (permission === "denied" || permission === "undetermined") {
    notificationPresenter.permission = permission;
    notificationPresenter.promptResult = permission;
  }

  return {
    pushGateway: new WebSocketPushGateway({
      apiUrl,
      tokenStore: browserTokenStore,
      platform: "android",
    }),
    notificationPresenter,
    backgroundFetcher: new FakeBackgroundFetcher(),
  };
}
