import { randomUUID } from "expo-crypto";

import type { JobRead } from "@/shared/api/schema.generated";
import type { PickedMedia } from "@/shared/services/media";

import type { QueueItem, ReadFilter, VisibleQueueItem } from "./queueItems";
import { removeQueueItem, updateQueue, updateQueueItem } from "./queueStore";

type JobReference = Pick<JobRead, "id" | "title">;

function buildBaseItem(): Pick<QueueItem, "id" | "errorCode"> {
  return { id: randomUUID(), errorCode: null };
}

function buildJobItem(job: JobReference): Omit<VisibleQueueItem, "kind"> {
  const queuedAt = new Date().toISOString();
  return { ...buildBaseItem(), jobId: job.id, jobTitle: job.title, queuedAt };
}

function appendItem(newItem: QueueItem): void {
  updateQueue((items) => [...items, newItem]);
}

function prependItem(newItem: QueueItem): void {
  updateQueue((items) => [newItem, ...items]);
}

/** Removes the job's earlier item of the same kind, so that only the latest one is sent. */
function appendOnlyItemOfKind(newItem: VisibleQueueItem): void {
  updateQueue((items) => [
    ...items.filter((item) => item.kind !== newItem.kind || item.jobId !== newItem.jobId),
    newItem,
  ]);
}

export function enqueueComment(job: JobReference, body: string): void {
  appendItem({ ...buildJobItem(job), kind: "comment", body });
}

export function enqueueLike(job: JobReference, isLiked: boolean): void {
  appendOnlyItemOfKind({ ...buildJobItem(job), kind: "like", isLiked });
}

export function enqueueCompletion(job: JobReference, doneAt: string): void {
  appendOnlyItemOfKind({ ...buildJobItem(job), kind: "completion", doneAt });
}

/** Call it after a reopening: the retry of a completion without a response would undo that. */
export function removeQueuedCompletion(jobId: string): void {
  updateQueue((items) =>
    items.filter((item) => item.kind !== "completion" || item.jobId !== jobId),
  );
}

export function enqueueUploads(job: JobReference, files: readonly PickedMedia[]): void {
  for (const media of files) {
    appendItem({ ...buildJobItem(job), kind: "upload", media, attachmentId: randomUUID() });
  }
}

export function enqueueNotificationRead(filter: ReadFilter): void {
  appendItem({ ...buildBaseItem(), kind: "notificationRead", filter });
}

/** Makes a refused item pending again. For a pending item, it ends the retry delay. */
export function retryQueueItem(item: QueueItem): void {
  updateQueueItem(item.id, { errorCode: null });
}

/** Except for a like, `item` is also undone on the server, which may have received it. */
export function discardQueueItem(item: VisibleQueueItem): void {
  removeQueueItem(item.id);
  const withdrawal = { ...buildBaseItem(), jobId: item.jobId };
  if (item.kind === "comment") {
    prependItem({ ...withdrawal, kind: "commentWithdrawal", commentId: item.id });
  }
  if (item.kind === "completion") {
    prependItem({ ...withdrawal, kind: "completionWithdrawal", doneAt: item.doneAt });
  }
  if (item.kind === "upload") {
    prependItem({ ...withdrawal, kind: "uploadWithdrawal", attachmentId: item.attachmentId });
  }
}
