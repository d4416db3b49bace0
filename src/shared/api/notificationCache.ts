import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { flattenPages, updateItems } from "./pagination";
import { patchQueries } from "./patchQueries";
import { queryKeys } from "./queryKeys";
import type { NotificationFilter, NotificationPage, NotificationRead } from "./schema.generated";

type NotificationPages = InfiniteData<NotificationPage>;

export interface Activity {
  /** The loaded pages, newest first. */
  notifications: NotificationRead[];
  /** Also counts the pages that are not loaded. */
  unreadCount: number;
}

const RESOURCE_ID_FIELDS = ["jobId", "billingRequestId", "invoiceId"] as const;

export function selectActivity(list: NotificationPages): Activity {
  return { notifications: flattenPages(list), unreadCount: list.pages[0]?.unreadCount ?? 0 };
}

export function getCachedActivity(queryClient: QueryClient): Activity | undefined {
  const list = queryClient.getQueryData<NotificationPages>(queryKeys.notifications());
  return list && selectActivity(list);
}

/** Whether `POST /notifications/read` with `filter` covers `notification`. */
export function matchesFilter(notification: NotificationRead, filter: NotificationFilter): boolean {
  const { ids, createdBefore } = filter;
  if (ids && !ids.includes(notification.id)) return false;
  if (createdBefore && new Date(notification.createdAt) > new Date(createdBefore)) return false;
  return RESOURCE_ID_FIELDS.every(
    (field) => !filter[field] || filter[field] === notification[field],
  );
}

function countLoadedUnread(list: NotificationPages): number {
  return flattenPages(list).filter(({ readAt }) => readAt === null).length;
}

/** Keeps `unreadCount` in step with the changed items. */
function updateNotifications(
  queryClient: QueryClient,
  updatePageItems: (items: NotificationRead[], pageIndex: number) => NotificationRead[],
): void {
  patchQueries<NotificationPages>(queryClient, queryKeys.notifications(), (oldList) => {
    const list = updateItems(oldList, updatePageItems);
    const unreadCount =
      selectActivity(oldList).unreadCount + countLoadedUnread(list) - countLoadedUnread(oldList);
    return { ...list, pages: list.pages.map((page) => ({ ...page, unreadCount })) };
  });
}

export function addCachedNotification(
  queryClient: QueryClient,
  notification: NotificationRead,
): void {
  const cachedNotifications = getCachedActivity(queryClient)?.notifications ?? [];
  if (cachedNotifications.some(({ id }) => id === notification.id)) return;
  updateNotifications(queryClient, (items, pageIndex) =>
    pageIndex === 0 ? [notification, ...items] : items,
  );
}

export function markCachedNotificationsRead(
  queryClient: QueryClient,
  filter: NotificationFilter,
): void {
  const now = new Date().toISOString();
  updateNotifications(queryClient, (items) =>
    items.map((item) =>
      matchesFilter(item, filter) ? { ...item, readAt: item.readAt ?? now } : item,
    ),
  );
}
