import { z } from "zod";

import type { ApiErrorCode } from "@/shared/api/ApiError";
import { pickedMediaSchema } from "@/shared/services/media";

const baseItemSchema = z.object({
  id: z.string(),
  /** Null while the item is pending. A refused item waits for the user to retry or discard it. */
  errorCode: z.custom<ApiErrorCode>((code) => typeof code === "string").nullable(),
});

const jobItemSchema = baseItemSchema.extend({
  jobId: z.string(),
  /** Identifies the job to the user if it is deleted before the item is sent. */
  jobTitle: z.string(),
  queuedAt: z.string(),
});

export const queueItemSchema = z.discriminatedUnion("kind", [
  // A comment's `id` is also its id on the server, which therefore stores a resent comment once.
  jobItemSchema.extend({ kind: z.literal("comment"), body: z.string() }),
  jobItemSchema.extend({ kind: z.literal("like"), isLiked: z.boolean() }),
  jobItemSchema.extend({ kind: z.literal("completion"), doneAt: z.string() }),
  jobItemSchema.extend({
    kind: z.literal("upload"),
    media: pickedMediaSchema,
    attachmentId: z.string(),
  }),
  // A withdrawal undoes what an attempt without a response may have stored for a discarded item.
  baseItemSchema.extend({
    kind: z.literal("commentWithdrawal"),
    jobId: z.string(),
    commentId: z.string(),
  }),
  baseItemSchema.extend({
    kind: z.literal("completionWithdrawal"),
    jobId: z.string(),
    doneAt: z.string(),
  }),
  baseItemSchema.extend({
    kind: z.literal("uploadWithdrawal"),
    jobId: z.string(),
    attachmentId: z.string(),
  }),
  baseItemSchema.extend({
    kind: z.literal("notificationRead"),
    filter: z
      .object({
        ids: z.array(z.string()),
        billingRequestId: z.string(),
        invoiceId: z.string(),
        createdBefore: z.string(),
      })
      .partial(),
  }),
]);

export type QueueItem = z.infer<typeof queueItemSchema>;
export type QueueItemOfKind<Kind extends QueueItem["kind"]> = Extract<QueueItem, { kind: Kind }>;

export type QueuedComment = QueueItemOfKind<"comment">;
export type QueuedLike = QueueItemOfKind<"like">;
export type QueuedCompletion = QueueItemOfKind<"completion">;
export type QueuedUpload = QueueItemOfKind<"upload">;
export type ReadFilter = QueueItemOfKind<"notificationRead">["filter"];

/** An item that holds the user's work. It is listed while unsent, and kept when refused. */
export type VisibleQueueItem = QueuedComment | QueuedLike | QueuedCompletion | QueuedUpload;

export function isVisibleItem(item: QueueItem): item is VisibleQueueItem {
  return "jobTitle" in item;
}

export function isPendingItem({ errorCode }: QueueItem): boolean {
  return errorCode === null;
}

const FINAL_ERROR_CODES: ApiErrorCode[] = [
  "not_found",
  "missing_file",
  "damaged_file",
  "payload_too_large",
  "unsupported_media_type",
];

/** Whether a refused item can succeed later, for example after the user has freed storage. */
export function canRetryItem({ errorCode }: QueueItem): boolean {
  return errorCode !== null && !FINAL_ERROR_CODES.includes(errorCode);
}
