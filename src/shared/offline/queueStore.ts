import { randomUUID } from "expo-crypto";

import type { ApiErrorCode } from "@/shared/api/ApiError";
import type { JobRead } from "@/shared/api/schema.generated";
import { createPersistedUserStore } from "@/shared/session/userStores";

export interface QueuedComment {
  kind: "comment";
  /** Also the comment's id on the server, which therefore stores a resent comment once. */
  id: string;
  jobId: string;
  /** Identifies the job to the user if it is deleted before the comment is sent. */
  jobTitle: string;
  body: string;
}

export interface QueuedLike {
  kind: "like";
  id: string;
  jobId: string;
  isLiked: boolean;
}

export type QueuedItem = QueuedComment | QueuedLike;

export interface FailedComment extends QueuedComment {
  errorCode: ApiErrorCode;
}

interface QueueState {
  /** In send order. The first item may be in flight. */
  pendingItems: QueuedItem[];
  failedComments: FailedComment[];
}

export const useQueueStore = createPersistedUserStore<QueueState>("offlineQueue", {
  pendingItems: [],
  failedComments: [],
});

export function enqueueComment(job: Pick<JobRead, "id" | "title">, body: string): void {
  const comment: QueuedComment = {
    kind: "comment",
    id: randomUUID(),
    jobId: job.id,
    jobTitle: job.title,
    body,
  };
  useQueueStore.setState(({ pendingItems }) => ({ pendingItems: [...pendingItems, comment] }));
}

/** Replaces an earlier like or unlike of the same job, so each job has at most one. */
export function enqueueLike(jobId: string, isLiked: boolean): void {
  const like: QueuedLike = { kind: "like", id: randomUUID(), jobId, isLiked };
  useQueueStore.setState(({ pendingItems }) => {
    const replacedLike = findQueuedLike(pendingItems, jobId);
    return { pendingItems: [...pendingItems.filter((item) => item !== replacedLike), like] };
  });
}

/** Resolves once the current queue is in AsyncStorage. */
export async function persistQueue(): Promise<void> {
  // zustand's persist middleware makes `setState` return the promise of its write.
  await useQueueStore.setState((state) => state);
}

export function removePendingItem(itemId: string): void {
  useQueueStore.setState(({ pendingItems }) => ({
    pendingItems: pendingItems.filter((item) => item.id !== itemId),
  }));
}

export function markCommentFailed(comment: QueuedComment, errorCode: ApiErrorCode): void {
  useQueueStore.setState(({ pendingItems, failedComments }) => ({
    pendingItems: pendingItems.filter((item) => item.id !== comment.id),
    failedComments: [...failedComments, { ...comment, errorCode }],
  }));
}

export function requeueFailedComment(comment: QueuedComment): void {
  useQueueStore.setState(({ pendingItems, failedComments }) => ({
    pendingItems: [...pendingItems, comment],
    failedComments: failedComments.filter(({ id }) => id !== comment.id),
  }));
}

export function discardFailedComment(commentId: string): void {
  useQueueStore.setState(({ failedComments }) => ({
    failedComments: failedComments.filter(({ id }) => id !== commentId),
  }));
}

export function findQueuedLike(items: QueuedItem[], jobId: string): QueuedLike | undefined {
  return items.filter((item) => item.kind === "like").find((like) => like.jobId === jobId);
}

export function listQueuedComments(items: QueuedItem[], jobId: string): QueuedComment[] {
  return items
    .filter((item) => item.kind === "comment")
    .filter((comment) => comment.jobId === jobId);
}

/** Counts what a sign-out would discard: pending items and failed comments. */
export function useQueuedItemCount(): number {
  return useQueueStore((state) => state.pendingItems.length + state.failedComments.length);
}
