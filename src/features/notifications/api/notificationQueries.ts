import type { UseInfiniteQueryResult } from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { type Activity, selectActivity } from "@/shared/api/notificationCache";
import { queryKeys } from "@/shared/api/queryKeys";
import { useApiClient } from "@/shared/api/useApiClient";
import { usePagedQuery } from "@/shared/api/usePagedQuery";

export function useActivityQuery(): UseInfiniteQueryResult<Activity> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: queryKeys.notifications(),
    fetchPage: (query) => unwrapResponse(api.GET("/notifications", { params: { query } })),
    select: selectActivity,
  });
}
