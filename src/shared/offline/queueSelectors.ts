import { useShallow } from "zustand/react/shallow";

import type { PickedMedia } from "@/shared/services/media";

import {
  isPendingItem,
  isVisibleItem,
  type QueuedCompletion,
  type QueueItemOfKind,
  type VisibleQueueItem,
} from "./queueItems";
import { listQueueItems, useQueueStore } from "./queueStore";

/** Returns the pending and refused items that the user sees, oldest first. */
export function useUnsentItems(): VisibleQueueItem[] {
  return useQueueStore(useShallow(({ items }) => items.filter(isVisibleItem)));
}

export function useUnsentItemCount(): number {
  return useUnsentItems().length;
}

/** Like `useUnsentItems`, for one job and kind. Other items cause no re-render. */
export function useJobQueueItems<Kind extends VisibleQueueItem["kind"]>(
  jobId: string | undefined,
  kind: Kind,
): QueueItemOfKind<Kind>[] {
  return useQueueStore(
    useShallow(({ items }) =>
      items.filter(
        (item): item is QueueItemOfKind<Kind> =>
          isVisibleItem(item) && item.jobId === jobId && item.kind === kind,
      ),
    ),
  );
}

export function useQueuedCompletion(jobId: string): QueuedCompletion | undefined {
  return useJobQueueItems(jobId, "completion").find(isPendingItem);
}

export function useWithdrawnCommentIds(): string[] {
  return useQueueStore(
    useShallow(({ items }) =>
      items.filter((item) => item.kind === "commentWithdrawal").map(({ commentId }) => commentId),
    ),
  );
}

export function listQueuedFiles(): PickedMedia[] {
  return listQueueItems()
    .filter((item) => item.kind === "upload")
    .map(({ media }) => media);
}
