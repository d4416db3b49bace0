import { hasErrorCode } from "@/shared/api/ApiError";
import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import type { AttachmentCreate, AttachmentRead, UploadTarget } from "@/shared/api/schema.generated";

export function createAttachment(
  api: ApiClient,
  jobId: string,
  body: AttachmentCreate,
): Promise<UploadTarget> {
  const params = { path: { job_id: jobId } };
  return unwrapResponse(api.POST("/jobs/{job_id}/attachments", { params, body }));
}

export function confirmAttachment(api: ApiClient, attachmentId: string): Promise<AttachmentRead> {
  const params = { path: { attachment_id: attachmentId } };
  return unwrapResponse(api.POST("/attachments/{attachment_id}/confirm", { params }));
}

/** Also succeeds when the attachment was never created or is already deleted. */
export async function deleteAttachment(api: ApiClient, attachmentId: string): Promise<void> {
  const params = { path: { attachment_id: attachmentId } };
  try {
    await unwrapResponse(api.DELETE("/attachments/{attachment_id}", { params }));
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
  }
}
