import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

import type { NotificationRead } from "@/shared/api/schema.generated";
import { i18n } from "@/shared/i18n/i18n";
import type {
  NotificationPermission,
  NotificationPresenter,
  NotificationTarget,
} from "@/shared/services/notifications";

const ANDROID_CHANNEL_ID = "activity";

const targetSchema = z.object({
  id: z.string(),
  kind: z.string().optional(),
  projectId: z.string().optional(),
  jobId: z.string().optional(),
  billingRequestId: z.string().optional(),
  invoiceId: z.string().optional(),
});

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return "granted";
  // Android 13 reports status "denied" before the first prompt, so `canAskAgain` decides.
  return response.canAskAgain && !response.granted ? "undetermined" : "denied";
}

/** Creates the channel, or renames it after a change of language. */
async function updateAndroidChannel(): Promise<void> {
  // In Expo Go the channel module can reject. Notifications then use the library's fallback channel.
  if (Platform.OS !== "android" || isRunningInExpoGo()) return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t("notifications.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android shows its prompt only once the app has a channel.
  await updateAndroidChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** iOS stores a notification's data as a property list, which cannot hold null. */
function buildTargetData(notification: NotificationRead): Record<string, unknown> {
  const { id, kind, projectId, jobId, billingRequestId, invoiceId } = notification;
  const entries = Object.entries({ id, kind, projectId, jobId, billingRequestId, invoiceId });
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

async function presentNotification(notification: NotificationRead): Promise<void> {
  if ((await getPermission()) !== "granted") return;
  await updateAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: {
      title: notification.title,
      body: notification.body,
      sound: true,
      data: buildTargetData(notification),
    },
    // A trigger with only a channel fires at once, on iOS too.
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
}

async function dismissNotifications(notificationIds: string[]): Promise<void> {
  const presentedNotifications = await Notifications.getPresentedNotificationsAsync();
  const dismissals = presentedNotifications
    .map(({ request }) => request.identifier)
    .filter((identifier) => notificationIds.includes(identifier))
    .map((identifier) => Notifications.dismissNotificationAsync(identifier));
  await Promise.all(dismissals);
}

function subscribeToTaps(handler: (target: NotificationTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber, such as another user's session, would get this tap again.
    Notifications.clearLastNotificationResponse();
    const target = targetSchema.safeParse(response.notification.request.content.data);
    if (target.success) handler(target.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createLocalNotificationPresenter(): NotificationPresenter {
  // Without a handler, a notification that is presented while the app opens would be dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    presentNotification,
    dismissNotifications,
    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,
    onTap: subscribeToTaps,
  };
}
