// Shared by the Delete dialogs and the queue's withdrawals. Each also updates the cache.
import { removeCachedComment } from "@/shared/api/commentCache";
import { removeCachedAttachment } from "@/shared/api/jobCache";
import { sendDeletion } from "@/shared/api/sendDeletion";
import type { SessionClients } from "@/shared/api/sessionClients";

export async function deleteComment(
  { api, queryClient, scheduleRefresh }: SessionClients,
  jobId: string,
  commentId: string,
): Promise<void> {
  const params = { path: { comment_id: commentId } };
  await sendDeletion(() => api.DELETE("/comments/{comment_id}", { params }));
  removeCachedComment(queryClient, jobId, commentId);
  scheduleRefresh({ type: "change", subject: "comment_deletion", jobId, commentId });
}

export async function deleteAttachment(
  { api, queryClient, scheduleRefresh }: SessionClients,
  jobId: string,
  attachmentId: string,
): Promise<void> {
  const params = { path: { attachment_id: attachmentId } };
  await sendDeletion(() => api.DELETE("/attachments/{attachment_id}", { params }));
  removeCachedAttachment(queryClient, jobId, attachmentId);
  scheduleRefresh({ type: "mutation" });
}
