import { z } from "zod";

import { createPersistedUserStore } from "@/shared/session/userStores";

import { type QueuedUpload, type QueueItem, queueItemSchema } from "./queueItems";

// An invalid item is dropped alone, so that it does not take the others with it.
const queueSchema = z.object({
  items: z
    .array(queueItemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null)),
});

const version1ItemsSchema = z.array(z.looseObject({ kind: z.string() }));
const version1QueueSchema = z.object({
  pendingItems: version1ItemsSchema,
  failedComments: version1ItemsSchema,
});

/** Versions 0 and 1 kept refused comments in a second list, no times, and no title on a like. */
function migrateQueue(storedState: unknown): unknown {
  const { pendingItems, failedComments } = version1QueueSchema.parse(storedState);
  const items = [...failedComments, ...pendingItems].map((item) => ({
    errorCode: null,
    jobTitle: "",
    queuedAt: new Date().toISOString(),
    ...item,
    kind: item.kind === "withdrawal" ? "commentWithdrawal" : item.kind,
  }));
  return { items };
}

/** Holds every unsent write, in send order. */
export const useQueueStore = createPersistedUserStore({
  name: "offlineQueue",
  version: 2,
  schema: queueSchema,
  initialState: { items: [] },
  migrate: migrateQueue,
});

export function listQueueItems(): QueueItem[] {
  return useQueueStore.getState().items;
}

export function isItemQueued(itemId: string): boolean {
  return listQueueItems().some(({ id }) => id === itemId);
}

export function updateQueue(getItems: (items: QueueItem[]) => QueueItem[]): void {
  useQueueStore.setState(({ items }) => ({ items: getItems(items) }));
}

/** Does nothing for an item that was removed meanwhile. */
export function updateQueueItem(
  itemId: string,
  changes: Partial<Pick<QueuedUpload, "errorCode" | "attachmentId">>,
): void {
  updateQueue((items) =>
    items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  );
}

export function removeQueueItem(itemId: string): void {
  updateQueue((items) => items.filter(({ id }) => id !== itemId));
}

/** Resolves once the current queue is in AsyncStorage. */
export async function persistQueue(): Promise<void> {
  // zustand's persist middleware makes `setState` return the promise of its write.
  await useQueueStore.setState((state) => state);
}
