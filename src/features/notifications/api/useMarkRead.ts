import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { getCachedActivity, markCachedNotificationsRead } from "@/shared/api/notificationCache";
import { enqueueNotificationRead } from "@/shared/offline/queueActions";
import type { ReadFilter } from "@/shared/offline/queueItems";

/** Returns a function that marks notifications read at once, and tells the server when it can. */
export function useMarkRead(): (filter: Omit<ReadFilter, "createdBefore">) => void {
  const queryClient = useQueryClient();

  return useCallback(
    (filter) => {
      // The call may be sent much later, and must not cover notifications that arrive until then.
      const createdBefore = getCachedActivity(queryClient)?.notifications[0]?.createdAt;
      const boundedFilter = filter.ids ? filter : { ...filter, createdBefore };
      markCachedNotificationsRead(queryClient, boundedFilter);
      enqueueNotificationRead(boundedFilter);
    },
    [queryClient],
  );
}
