import { useEffect } from "react";

import type { NotificationRead } from "@/shared/api/schema.generated";
import { markAsPresented } from "@/shared/notifications/presentedNotifications";
import type { NotificationPresenter } from "@/shared/services/notifications";
import { useServices } from "@/shared/services/useServices";

import { useActivityQuery } from "./api/notificationQueries";
import { isAppInForeground } from "./useIsForeground";
import { useOpenNotification } from "./useOpenNotification";

async function presentNotificationIfNew(
  presenter: NotificationPresenter,
  notification: NotificationRead,
): Promise<void> {
  const [newNotification] = await markAsPresented([notification]);
  if (newNotification) await presenter.presentNotification(newNotification);
}

/** Presents pushes outside the app, handles taps on them, and removes those that were read. */
export function useLocalNotifications(): void {
  const { pushGateway, notificationPresenter, crashReporter } = useServices();
  const notifications = useActivityQuery().data?.notifications;
  const openNotification = useOpenNotification();

  useEffect(
    () =>
      pushGateway.onMessage((message) => {
        if (message.type !== "push") return;
        if (isAppInForeground()) {
          markAsPresented([message.notification]).catch(crashReporter.reportError);
        } else {
          presentNotificationIfNew(notificationPresenter, message.notification).catch(
            crashReporter.reportError,
          );
        }
      }),
    [pushGateway, notificationPresenter, crashReporter],
  );

  useEffect(
    () => notificationPresenter.onTap(openNotification),
    [notificationPresenter, openNotification],
  );

  useEffect(() => {
    if (!notifications) return;
    const readIds = notifications.filter(({ readAt }) => readAt !== null).map(({ id }) => id);
    notificationPresenter.dismissNotifications(readIds).catch(crashReporter.reportError);
    // The Activity badge has shown these, so the background fetch must not present them later.
    if (isAppInForeground()) markAsPresented(notifications).catch(crashReporter.reportError);
  }, [notifications, notificationPresenter, crashReporter]);
}
