import { focusManager, onlineManager } from "@tanstack/react-query";

import { ApiError, type ApiErrorCode } from "@/shared/api/ApiError";

import { isPendingItem, isVisibleItem, type QueueItem, type VisibleQueueItem } from "./queueItems";
import {
  isItemQueued,
  listQueueItems,
  persistQueue,
  removeQueueItem,
  updateQueueItem,
  useQueueStore,
} from "./queueStore";

export const INITIAL_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;
export const MAX_SERVER_ERROR_COUNT = 5;

// These say nothing about the item. After an expired token, it waits for the user's next sign-in.
const OUTAGE_ERROR_CODES: ApiErrorCode[] = [
  "network_error",
  "database_unavailable",
  "unauthenticated",
];
// The item itself can cause these, so unlimited retries could block the items behind it forever.
const SERVER_ERROR_CODES: ApiErrorCode[] = [
  "internal_error",
  "storage_unavailable",
  "rate_limited",
];

interface QueueProcessorOptions {
  /** Must be idempotent: an item whose response is lost is sent again. */
  sendItem: (item: QueueItem) => Promise<void>;
  onItemRefused: (item: VisibleQueueItem) => void;
}

function isMediaItem({ kind }: QueueItem): boolean {
  return kind === "upload" || kind === "uploadWithdrawal";
}

function getRetryDelayMs(failureCount: number): number {
  if (failureCount === 0) return 0;
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Sends the pending items that `isAssigned` selects, in order and one at a time, while online. */
function startWorker(
  { sendItem, onItemRefused }: QueueProcessorOptions,
  isAssigned: (item: QueueItem) => boolean,
): () => void {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let serverErrorCount = 0;
  let nextAttemptTimer: ReturnType<typeof setTimeout> | undefined;

  function refuseItem(item: QueueItem, errorCode: ApiErrorCode): void {
    if (!isVisibleItem(item)) return removeQueueItem(item.id);
    updateQueueItem(item.id, { errorCode });
    onItemRefused(item);
  }

  /** Returns false if `item` is still pending. */
  async function processItem(item: QueueItem): Promise<boolean> {
    try {
      await persistQueue();
      await sendItem(item);
      removeQueueItem(item.id);
    } catch (error) {
      const errorCode = error instanceof ApiError ? error.code : "internal_error";
      if (!isItemQueued(item.id)) return true;
      if (isStopped || OUTAGE_ERROR_CODES.includes(errorCode)) return false;
      if (SERVER_ERROR_CODES.includes(errorCode)) {
        serverErrorCount += 1;
        if (serverErrorCount < MAX_SERVER_ERROR_COUNT) return false;
      }
      refuseItem(item, errorCode);
    }
    return true;
  }

  async function processNextItem(): Promise<void> {
    const item = listQueueItems().filter(isPendingItem).find(isAssigned);
    if (!item || isStopped || isSending || !onlineManager.isOnline()) return;

    clearTimeout(nextAttemptTimer);
    isSending = true;
    const isProcessed = await processItem(item);
    isSending = false;
    if (isStopped) return;

    failureCount = isProcessed ? 0 : failureCount + 1;
    if (isProcessed) serverErrorCount = 0;
    nextAttemptTimer = setTimeout(processNextItem, getRetryDelayMs(failureCount));
  }

  // A changed queue, a reconnect and a return to the foreground each end a retry delay early.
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

/** Files have a worker of their own, so a slow upload delays no comment. Returns the stop function. */
export function startQueueProcessor(options: QueueProcessorOptions): () => void {
  const stopMediaWorker = startWorker(options, isMediaItem);
  const stopDefaultWorker = startWorker(options, (item) => !isMediaItem(item));
  return () => {
    stopMediaWorker();
    stopDefaultWorker();
  };
}
