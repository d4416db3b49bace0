// Each sender also applies its write to the cache, so that it stays visible if the refetch fails.
import { unwrapResponse } from "@/shared/api/client";
import { addCachedComment } from "@/shared/api/commentCache";
import { applyLike, cacheJob, updateCachedJob } from "@/shared/api/jobCache";
import { markCachedNotificationsRead } from "@/shared/api/notificationCache";
import { queryKeys } from "@/shared/api/queryKeys";
import type { SessionClients } from "@/shared/api/sessionClients";

import { deleteAttachment, deleteComment } from "./deletions";
import type {
  QueuedComment,
  QueuedCompletion,
  QueuedLike,
  QueuedUpload,
  QueueItem,
  ReadFilter,
} from "./queueItems";
import { sendUpload } from "./sendUpload";

// The server lowers a `doneAt` that lies ahead of its own clock.
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

async function sendComment(
  { api, queryClient, scheduleRefresh }: SessionClients,
  { id, jobId, body }: QueuedComment,
): Promise<void> {
  const params = { path: { job_id: jobId } };
  const comment = await unwrapResponse(
    api.POST("/jobs/{job_id}/comments", { params, body: { id, body } }),
  );
  // The body is empty if the author deleted the comment between a lost response and its retry.
  if (comment.body !== "") addCachedComment(queryClient, comment);
  scheduleRefresh({ type: "change", subject: "comment", jobId, commentId: id });
}

async function sendLike(
  { api, queryClient, scheduleRefresh }: SessionClients,
  { jobId, isLiked }: QueuedLike,
): Promise<void> {
  const options = { params: { path: { job_id: jobId } } };
  await unwrapResponse(
    isLiked ? api.PUT("/jobs/{job_id}/like", options) : api.DELETE("/jobs/{job_id}/like", options),
  );
  updateCachedJob(queryClient, jobId, (job) => applyLike(job, isLiked));
  scheduleRefresh({ type: "change", subject: "like", jobId, commentId: null });
}

/** Sends no `version`, so that an answer given meanwhile is no conflict. */
async function sendCompletion(
  { api, queryClient, scheduleRefresh }: SessionClients,
  { jobId, doneAt }: QueuedCompletion,
): Promise<void> {
  const params = { path: { job_id: jobId } };
  const job = await unwrapResponse(
    api.POST("/jobs/{job_id}/complete", { params, body: { doneAt } }),
  );
  cacheJob(queryClient, job);
  scheduleRefresh({ type: "mutation" });
}

/** Reopens the job if the completion with `doneAt` has reached the server. */
async function withdrawCompletion(
  { api, queryClient, scheduleRefresh }: SessionClients,
  jobId: string,
  doneAt: string,
): Promise<void> {
  const params = { path: { job_id: jobId } };
  const job = await unwrapResponse(api.GET("/jobs/{job_id}", { params }));
  const isSameCompletion =
    job.doneAt !== null &&
    Math.abs(Date.parse(job.doneAt) - Date.parse(doneAt)) < MAX_CLOCK_SKEW_MS;
  if (!isSameCompletion) return;

  const body = { version: job.version };
  cacheJob(queryClient, await unwrapResponse(api.POST("/jobs/{job_id}/reopen", { params, body })));
  scheduleRefresh({ type: "mutation" });
}

async function sendNotificationRead(
  { api, queryClient }: SessionClients,
  filter: ReadFilter,
): Promise<void> {
  await unwrapResponse(api.POST("/notifications/read", { body: filter }));
  markCachedNotificationsRead(queryClient, filter);
  // The response to a running fetch could predate the write.
  const queryKey = queryKeys.notifications();
  void queryClient.invalidateQueries({ queryKey, fetchStatus: "fetching" });
}

function sendItemWithoutFile(
  clients: SessionClients,
  item: Exclude<QueueItem, QueuedUpload>,
): Promise<void> {
  switch (item.kind) {
    case "comment":
      return sendComment(clients, item);
    case "like":
      return sendLike(clients, item);
    case "completion":
      return sendCompletion(clients, item);
    case "commentWithdrawal":
      return deleteComment(clients, item.jobId, item.commentId);
    case "completionWithdrawal":
      return withdrawCompletion(clients, item.jobId, item.doneAt);
    case "uploadWithdrawal":
      return deleteAttachment(clients, item.jobId, item.attachmentId);
    case "notificationRead":
      return sendNotificationRead(clients, item.filter);
  }
}

export function sendQueueItem(clients: SessionClients, item: QueueItem): Promise<void> {
  // A transfer can take minutes, so an upload delays refreshes only during its confirmation.
  if (item.kind === "upload") return sendUpload(clients, item);
  return clients.trackCall(sendItemWithoutFile(clients, item));
}
