import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { cursorPagination, flattenPages } from "@/shared/api/pagination";
import { queryKeys } from "@/shared/api/queryKeys";
import type { NotificationPage, NotificationRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";

export interface Activity {
  /** The loaded pages, newest first. */
  notifications: NotificationRead[];
  /** Also counts the pages that are not loaded. */
  unreadCount: number;
}

function selectActivity(data: InfiniteData<NotificationPage>): Activity {
  return { notifications: flattenPages(data), unreadCount: data.pages[0]?.unreadCount ?? 0 };
}

export function useActivityQuery(): UseInfiniteQueryResult<Activity> {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: queryKeys.notifications(),
    queryFn: ({ pageParam }) =>
      unwrapResponse(api.GET("/notifications", { params: { query: { cursor: pageParam } } })),
    ...cursorPagination,
    select: selectActivity,
  });
}
