import { focusManager, onlineManager } from "@tanstack/react-query";

import { ApiError, hasErrorCode, isTransientError } from "@/shared/api/ApiError";

import {
  isItemPending,
  markCommentFailed,
  persistQueue,
  type QueuedItem,
  removePendingItem,
  useQueueStore,
} from "./queueStore";

export const INITIAL_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;

interface QueueProcessorOptions {
  /** Must be idempotent: an item whose response is lost is sent again. */
  sendItem: (item: QueuedItem) => Promise<void>;
  onCommentFailed: () => void;
}

/** An expired token is not permanent: the queue is kept for the same user's next sign-in. */
function isPermanentRefusal(error: unknown): error is ApiError {
  const isRetryable =
    isTransientError(error) || hasErrorCode(error, "unauthenticated", "rate_limited");
  return error instanceof ApiError && !isRetryable;
}

function getRetryDelayMs(failureCount: number): number {
  if (failureCount === 0) return 0;
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Sends the pending items in order, one at a time, while online. Returns the stop function. */
export function startQueueProcessor({
  sendItem,
  onCommentFailed,
}: QueueProcessorOptions): () => void {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let nextAttemptTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns false if `item` is still pending. */
  async function processItem(item: QueuedItem): Promise<boolean> {
    try {
      await persistQueue();
      await sendItem(item);
    } catch (error) {
      if (isStopped || !isPermanentRefusal(error)) return false;
      if (item.kind === "comment" && isItemPending(item.id)) {
        markCommentFailed(item, error.code);
        onCommentFailed();
        return true;
      }
    }
    // Any other refused item has no text to keep, so it is removed like a sent one.
    removePendingItem(item.id);
    return true;
  }

  async function processNextItem(): Promise<void> {
    const [item] = useQueueStore.getState().pendingItems;
    if (!item || isStopped || isSending || !onlineManager.isOnline()) return;

    clearTimeout(nextAttemptTimer);
    isSending = true;
    const isProcessed = await processItem(item);
    isSending = false;
    if (isStopped) return;

    failureCount = isProcessed ? 0 : failureCount + 1;
    nextAttemptTimer = setTimeout(processNextItem, getRetryDelayMs(failureCount));
  }

  // A new item, a reconnect and a return to the foreground each end a retry delay early.
  const unsubscribeCallbacks = [
    useQueueStore.subscribe(processNextItem),
    onlineManager.subscribe(processNextItem),
    focusManager.subscribe(processNextItem),
  ];
  void processNextItem();

  return () => {
    isStopped = true;
    clearTimeout(nextAttemptTimer);
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
