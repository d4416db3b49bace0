import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useApiClient } from "@/shared/api/useApiClient";

import { createRequest, type NewRequest } from "./billingMutations";

export interface BatchItem extends NewRequest {
  projectName: string;
  vatRate: string | null;
}

export interface BatchFailure {
  item: BatchItem;
  error: unknown;
}

interface BulkRequest {
  /** Sends one request per item, and resolves with those that failed. It never rejects. */
  sendItems: (items: readonly BatchItem[]) => Promise<BatchFailure[]>;
  /** Null unless items are being sent. */
  progress: { settledCount: number; totalCount: number } | null;
}

// Few enough for a proxy's rate limit, and enough that timeouts do not add up to minutes.
const CONCURRENT_CALL_COUNT = 5;

export function useBulkRequest(): BulkRequest {
  const api = useApiClient();
  const [settledCount, setSettledCount] = useState(0);

  async function sendItem(item: BatchItem): Promise<BatchFailure | null> {
    try {
      await createRequest(api, item);
      return null;
    } catch (error) {
      return { item, error };
    } finally {
      setSettledCount((count) => count + 1);
    }
  }

  async function sendItems(items: readonly BatchItem[]): Promise<BatchFailure[]> {
    setSettledCount(0);
    const results: (BatchFailure | null)[] = [];
    for (let index = 0; index < items.length; index += CONCURRENT_CALL_COUNT) {
      const chunk = items.slice(index, index + CONCURRENT_CALL_COUNT);
      results.push(...(await Promise.all(chunk.map(sendItem))));
    }
    return results.filter((failure) => failure !== null);
  }

  // One mutation covers the batch, so the queries are refetched once.
  const { mutateAsync, isPending, variables } = useMutation({ mutationFn: sendItems });
  return {
    sendItems: mutateAsync,
    progress: isPending ? { settledCount, totalCount: variables.length } : null,
  };
}
