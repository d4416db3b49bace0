import { refreshCache, type RefreshContext, type RefreshTrigger } from "./refreshCache";

export const BATCH_WINDOW_MS = 100;

export interface RefreshScheduler {
  scheduleRefresh: (trigger: RefreshTrigger) => void;
  /** Delays refreshes until `call` settles, as a pending mutation does. Returns its result. */
  trackCall: <Result>(call: Promise<Result>) => Promise<Result>;
}

/** Batches triggers, so that a burst of frames, or a write and its own frame, refresh once. */
export function createRefreshScheduler(
  context: RefreshContext,
  sessionSignal: AbortSignal,
): RefreshScheduler {
  const { queryClient } = context;
  let batch: RefreshTrigger[] = [];
  let trackedCallCount = 0;

  function shouldDelayBatch(): boolean {
    // The frame of a slow write would remove the dialog that still waits for the write's response.
    if (queryClient.isMutating() + trackedCallCount > 0) return true;
    // The result of the user's own write must not wait for a slow fetch.
    if (batch.some(({ type }) => type === "mutation")) return false;
    // Invalidation would cancel a page that is loading, or reuse a fetch older than the change.
    return queryClient.isFetching() > 0;
  }

  function flushBatch(): void {
    if (sessionSignal.aborted) return;
    if (shouldDelayBatch()) {
      setTimeout(flushBatch, BATCH_WINDOW_MS);
      return;
    }
    const triggers = batch;
    batch = [];
    void trackCall(refreshCache(context, triggers));
  }

  function scheduleRefresh(trigger: RefreshTrigger): void {
    if (batch.length === 0) setTimeout(flushBatch, BATCH_WINDOW_MS);
    batch.push(trigger);
  }

  function trackCall<Result>(call: Promise<Result>): Promise<Result> {
    trackedCallCount += 1;
    return call.finally(() => (trackedCallCount -= 1));
  }

  return { scheduleRefresh, trackCall };
}
