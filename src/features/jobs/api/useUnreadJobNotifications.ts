import { useActivityQuery } from "@/features/notifications/api/notificationQueries";
import { unwrapResponse } from "@/shared/api/client";
import { MAX_PAGE_SIZE } from "@/shared/api/limits.generated";
import { queryKeys } from "@/shared/api/queryKeys";
import type { NotificationRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { useScreenQuery } from "@/shared/api/useScreenQuery";

/** Reads the loaded Activity pages, and asks the server only if they lack an unread notification. */
export function useUnreadJobNotifications(jobId: string): NotificationRead[] {
  const api = useApiClient();
  const { notifications = [], unreadCount = 0 } = useActivityQuery().data ?? {};
  const loadedUnread = notifications.filter(({ readAt }) => readAt === null);

  const query = { jobId, unreadOnly: true, limit: MAX_PAGE_SIZE };
  const { data: jobPage } = useScreenQuery({
    queryKey: queryKeys.jobNotifications(jobId),
    queryFn: () => unwrapResponse(api.GET("/notifications", { params: { query } })),
    enabled: loadedUnread.length < unreadCount,
    // Marking a notification read does not update this page, so it must not outlive the screen.
    gcTime: 0,
  });

  const loadedIds = new Set(notifications.map(({ id }) => id));
  const olderUnread = jobPage?.items.filter(({ id }) => !loadedIds.has(id)) ?? [];
  return [...loadedUnread.filter((notification) => notification.jobId === jobId), ...olderUnread];
}
