import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { invalidateChangedQueries, type ProjectChange } from "@/shared/api/queryKeys";
import type { PushMessage } from "@/shared/services/notifications";
import { useServices } from "@/shared/services/useServices";

export const BATCH_WINDOW_MS = 200;

function listChanges(message: PushMessage): ProjectChange[] {
  if (message.type === "change") return [message];
  if (message.type === "push") return [message.notification];
  return [];
}

function invalidateBatch(queryClient: QueryClient, messages: PushMessage[]): Promise<void> {
  if (messages.some(({ type }) => type === "ready")) return queryClient.invalidateQueries();
  return invalidateChangedQueries(queryClient, messages.flatMap(listChanges));
}

/** Refetches what the server reports as changed. A burst of messages causes one refetch. */
export function useLiveUpdates(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    let batch: PushMessage[] = [];
    let flushTimer: ReturnType<typeof setTimeout> | undefined;

    function flushBatch(): void {
      // Invalidation would cancel a page that is loading, or reuse a fetch older than the change.
      if (queryClient.isFetching() > 0) {
        flushTimer = setTimeout(flushBatch, BATCH_WINDOW_MS);
        return;
      }
      void invalidateBatch(queryClient, batch);
      batch = [];
    }

    const unsubscribe = pushGateway.onMessage((message) => {
      if (batch.length === 0) flushTimer = setTimeout(flushBatch, BATCH_WINDOW_MS);
      batch.push(message);
    });
    return () => {
      unsubscribe();
      clearTimeout(flushTimer);
    };
  }, [pushGateway, queryClient]);
}
