import { randomUUID } from "expo-crypto";
import { z } from "zod";

import type { ApiErrorCode } from "@/shared/api/ApiError";
import type { JobRead } from "@/shared/api/schema.generated";
import { createPersistedUserStore } from "@/shared/session/userStores";

const queuedCommentSchema = z.object({
  kind: z.literal("comment"),
  /** Also the comment's id on the server, which therefore stores a resent comment once. */
  id: z.string(),
  jobId: z.string(),
  /** Identifies the job to the user if it is deleted before the comment is sent. */
  jobTitle: z.string(),
  body: z.string(),
});

const queuedLikeSchema = z.object({
  kind: z.literal("like"),
  id: z.string(),
  jobId: z.string(),
  isLiked: z.boolean(),
});

/** Deletes a withdrawn comment, which an attempt without a response may have stored. */
const queuedWithdrawalSchema = z.object({
  kind: z.literal("withdrawal"),
  id: z.string(),
  jobId: z.string(),
  commentId: z.string(),
});

const failedCommentSchema = queuedCommentSchema.extend({
  errorCode: z.custom<ApiErrorCode>((code) => typeof code === "string"),
});

const queueSchema = z.object({
  /** In send order. The first item may be in flight. */
  pendingItems: z.array(z.union([queuedCommentSchema, queuedLikeSchema, queuedWithdrawalSchema])),
  failedComments: z.array(failedCommentSchema),
});

export type QueuedComment = z.infer<typeof queuedCommentSchema>;
export type QueuedLike = z.infer<typeof queuedLikeSchema>;
export type QueuedWithdrawal = z.infer<typeof queuedWithdrawalSchema>;
export type QueuedItem = QueuedComment | QueuedLike | QueuedWithdrawal;
export type FailedComment = z.infer<typeof failedCommentSchema>;
export type QueueState = z.infer<typeof queueSchema>;

export const useQueueStore = createPersistedUserStore({
  name: "offlineQueue",
  version: 1,
  schema: queueSchema,
  initialState: { pendingItems: [], failedComments: [] },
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

/** Also works when `comment` is in flight or has been sent meanwhile. */
export function withdrawComment({ id: commentId, jobId }: QueuedComment): void {
  const withdrawal: QueuedWithdrawal = { kind: "withdrawal", id: randomUUID(), jobId, commentId };
  useQueueStore.setState(({ pendingItems, failedComments }) => ({
    pendingItems: [...pendingItems.filter(({ id }) => id !== commentId), withdrawal],
    failedComments: failedComments.filter(({ id }) => id !== commentId),
  }));
}

export function isItemPending(itemId: string): boolean {
  return useQueueStore.getState().pendingItems.some(({ id }) => id === itemId);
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

export function listWithdrawnCommentIds(items: QueuedItem[]): string[] {
  return items.filter((item) => item.kind === "withdrawal").map(({ commentId }) => commentId);
}

/** Counts the comments and likes, pending or failed, that a sign-out would discard. */
export function useQueuedItemCount(): number {
  return useQueueStore(
    ({ pendingItems, failedComments }) =>
      pendingItems.filter(({ kind }) => kind !== "withdrawal").length + failedComments.length,
  );
}
