import { createApiClient, unwrapResponse } from "@/shared/api/client";
import { i18n } from "@/shared/i18n/i18n";
import { markAsPresented } from "@/shared/notifications/presentedNotifications";
import type { AppServices } from "@/shared/services/AppServices";

/** Presents, oldest first, the unread notifications that this phone has not presented yet. */
export async function presentMissedNotifications({
  apiUrl,
  tokenStore,
  notificationPresenter,
}: Pick<AppServices, "apiUrl" | "tokenStore" | "notificationPresenter">): Promise<void> {
  const token = await tokenStore.readToken();
  if (!token) return;

  const api = createApiClient({ apiUrl, token });
  const user = await unwrapResponse(api.GET("/me"));
  if (!user.notificationsEnabled) return;
  // The Android channel has a translated name, and a background start restores no session.
  await i18n.changeLanguage(user.language);

  const { items } = await unwrapResponse(api.GET("/notifications"));
  const hasSessionEnded = (await tokenStore.readToken()) !== token;
  if (hasSessionEnded) return;

  const missedNotifications = await markAsPresented(items.filter(({ readAt }) => readAt === null));
  for (const notification of missedNotifications.reverse()) {
    await notificationPresenter.presentNotification(notification);
  }
}
