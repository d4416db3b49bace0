import { randomUUID } from "expo-crypto";

import { ApiError, hasErrorCode } from "@/shared/api/ApiError";
import { type ApiClient, buildAuthorizationHeaders, unwrapResponse } from "@/shared/api/client";
import { addCachedAttachment } from "@/shared/api/jobCache";
import type { AttachmentRead, UploadTarget } from "@/shared/api/schema.generated";
import type { SessionClients } from "@/shared/api/sessionClients";

import type { QueuedUpload } from "./queueItems";
import { isItemQueued, persistQueue, updateQueueItem, useQueueStore } from "./queueStore";
import { transferFile } from "./transferFile";
import { useUploadAttemptStore } from "./uploadAttemptStore";

/** A repeated call returns the stored attachment in its current state. */
function createAttachment(api: ApiClient, upload: QueuedUpload): Promise<UploadTarget> {
  const { mime, sizeBytes } = upload.media;
  return unwrapResponse(
    api.POST("/jobs/{job_id}/attachments", {
      params: { path: { job_id: upload.jobId } },
      body: { id: upload.attachmentId, mime, sizeBytes },
    }),
  );
}

/** A failed attachment accepts no content, so the upload then restarts under a new id. */
async function getUploadTarget(api: ApiClient, upload: QueuedUpload): Promise<UploadTarget> {
  const target = await createAttachment(api, upload);
  if (target.attachment.state !== "failed") return target;

  const attachmentId = randomUUID();
  updateQueueItem(upload.id, { attachmentId });
  await persistQueue();
  return createAttachment(api, { ...upload, attachmentId });
}

async function uploadAttachment(
  { api, services, session, trackCall }: SessionClients,
  upload: QueuedUpload,
  signal: AbortSignal,
): Promise<AttachmentRead> {
  const { attachment, uploadUrl } = await getUploadTarget(api, upload);
  // An earlier attempt was confirmed, and its response was lost.
  if (attachment.state === "ready") return attachment;

  const { apiUrl, fileUploader, userFileStore } = services;
  const { fileName, mime } = upload.media;
  if (!userFileStore.hasFile(fileName)) {
    throw new ApiError("missing_file", `No file exists with fileName=${fileName}`);
  }
  await transferFile(fileUploader, {
    file: { uri: userFileStore.getUri(fileName), mime },
    destination: { uri: apiUrl + uploadUrl, headers: buildAuthorizationHeaders(session.token) },
    signal: AbortSignal.any([session.signal, signal]),
    onProgress: (progress) => useUploadAttemptStore.setState({ progress }),
  });
  const params = { path: { attachment_id: attachment.id } };
  return trackCall(unwrapResponse(api.POST("/attachments/{attachment_id}/confirm", { params })));
}

/** Runs one attempt, which is aborted if the user discards `upload`. */
export async function sendUpload(clients: SessionClients, upload: QueuedUpload): Promise<void> {
  const discardController = new AbortController();
  const unsubscribe = useQueueStore.subscribe(() => {
    if (!isItemQueued(upload.id)) discardController.abort();
  });
  useUploadAttemptStore.setState({ itemId: upload.id, progress: 0, hasFailed: false });

  try {
    const attachment = await uploadAttachment(clients, upload, discardController.signal);
    addCachedAttachment(clients.queryClient, attachment);
    clients.scheduleRefresh({ type: "mutation" });
    clients.services.userFileStore.deleteFile(upload.media.fileName);
  } catch (error) {
    useUploadAttemptStore.setState({ progress: 0, hasFailed: true });
    if (!hasErrorCode(error, "invalid_state")) throw error;
    // This code makes the processor retry, and the next attempt restarts the attachment.
    throw new ApiError("internal_error", `Upload with id=${upload.id} expired during its attempt`);
  } finally {
    unsubscribe();
  }
}
