import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { type Activity, matchesFilter } from "@/shared/api/notificationCache";

import { useActivityQuery } from "./notificationQueries";
import { useMarkRead } from "./useMarkRead";
import { useIsForeground } from "../useIsForeground";

type ScreenResource = { billingRequestId: string } | { invoiceId: string };

/** An upper bound: any unread notification on a page that is not loaded may be the resource's. */
function getMaxUnreadCount(activity: Activity, resource: ScreenResource): number {
  const unrelatedUnread = activity.notifications.filter(
    (notification) => notification.readAt === null && !matchesFilter(notification, resource),
  );
  return activity.unreadCount - unrelatedUnread.length;
}

/** Marks the notifications of `resource` read while its screen is in view, also as they arrive. */
export function useMarkNotificationsRead(resource: ScreenResource): void {
  const { data: activity } = useActivityQuery();
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const mayHaveUnread = activity !== undefined && getMaxUnreadCount(activity, resource) > 0;
  const shouldMarkRead = mayHaveUnread && isFocused && isForeground;
  const [resourceId] = Object.values(resource);
  const newestId = activity?.notifications.find((item) => matchesFilter(item, resource))?.id;
  const markResourceRead = useEffectEvent(() => markRead(resource));

  useEffect(() => {
    if (shouldMarkRead) markResourceRead();
  }, [shouldMarkRead, resourceId, newestId]);
}
