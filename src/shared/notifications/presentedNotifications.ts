import AsyncStorage from "@react-native-async-storage/async-storage";

import type { NotificationRead } from "@/shared/api/schema.generated";
import { USER_STORAGE_KEY_PREFIX } from "@/shared/session/storageKeys";

const STORAGE_KEY = `${USER_STORAGE_KEY_PREFIX}presentedNotificationIds`;
export const MAX_STORED_ID_COUNT = 200;

let previousUpdate: Promise<unknown> = Promise.resolve();

async function storeNewIds(notifications: NotificationRead[]): Promise<NotificationRead[]> {
  const storedIds = (await AsyncStorage.getItem(STORAGE_KEY))?.split(",") ?? [];
  const newNotifications = notifications.filter(({ id }) => !storedIds.includes(id));
  if (newNotifications.length > 0) {
    // `notifications` is newest first, so loading older pages cannot evict the newest ids.
    const ids = [...new Set([...notifications.map(({ id }) => id), ...storedIds])];
    await AsyncStorage.setItem(STORAGE_KEY, ids.slice(0, MAX_STORED_ID_COUNT).join(","));
  }
  return newNotifications;
}

/** Records `notifications` as presented, and returns those that were not recorded before. */
export function markAsPresented(notifications: NotificationRead[]): Promise<NotificationRead[]> {
  // Updates run in sequence, because the socket and the background fetch can overlap.
  const update = previousUpdate.then(() => storeNewIds(notifications));
  previousUpdate = Promise.allSettled([update]);
  return update;
}
