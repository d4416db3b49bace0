import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useIsOnline } from "@/shared/api/useIsOnline";

import { type Activity, useActivityQuery } from "./notificationQueries";
import { useMarkReadMutation } from "./useMarkReadMutation";
import { useIsForeground } from "../useIsForeground";

type ScreenResource =
  { jobId: string; billingRequestId?: never } | { billingRequestId: string; jobId?: never };

/** An upper bound: any unread notification on a page that is not loaded may be the resource's. */
function getMaxUnreadCount(activity: Activity, resource: ScreenResource): number {
  const loadedUnread = activity.notifications.filter(({ readAt }) => readAt === null);
  const unrelatedUnread = loadedUnread.filter(
    ({ jobId, billingRequestId }) =>
      jobId !== resource.jobId && billingRequestId !== resource.billingRequestId,
  );
  return activity.unreadCount - unrelatedUnread.length;
}

/** Marks the notifications of `resource` read while its screen is in view, also as they arrive. */
export function useMarkNotificationsRead(resource: ScreenResource): void {
  const { jobId, billingRequestId } = resource;
  const { data: activity } = useActivityQuery();
  const { mutate: markRead } = useMarkReadMutation({ isSilent: true });
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const mayHaveUnread = activity !== undefined && getMaxUnreadCount(activity, resource) > 0;
  const shouldMarkRead = mayHaveUnread && isFocused && isForeground && isOnline;
  const newestId = activity?.notifications[0]?.id;

  // `newestId` is a dependency so that a notification that arrives during the call is marked too.
  useEffect(() => {
    if (shouldMarkRead) markRead({ jobId, billingRequestId });
  }, [shouldMarkRead, newestId, markRead, jobId, billingRequestId]);
}
