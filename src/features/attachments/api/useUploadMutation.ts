import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { type ApiErrorCode, isGoneError } from "@/shared/api/ApiError";
import { buildAuthorizationHeaders } from "@/shared/api/client";
import type { AttachmentRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { useServices } from "@/shared/services/useServices";
import { useSession } from "@/shared/session/useSession";
import { showToast } from "@/shared/ui";

import {
  findUpload,
  MissingFileError,
  removeUpload,
  updateUpload,
  type Upload,
} from "../uploadStore";
import { addCachedAttachment } from "./attachmentCache";
import { confirmAttachment, createAttachment, deleteAttachment } from "./attachmentCalls";
import { transferFile } from "./transferFile";

// `JobUploads` shows these beside the failed file.
const HANDLED_ERROR_CODES: ApiErrorCode[] = [
  "attachment_limit_reached",
  "database_unavailable",
  "internal_error",
  "network_error",
  "payload_too_large",
  "storage_unavailable",
  "unsupported_media_type",
];

/** Runs one attempt of the upload with the given id. It continues after the screen closes. */
export function useUploadMutation(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const api = useApiClient();
  const queryClient = useQueryClient();
  const session = useSession();
  const { apiUrl, fileUploader, userFileStore } = useServices();

  async function sendAttachment(upload: Upload, attachmentId: string): Promise<AttachmentRead> {
    const { mime, sizeBytes } = upload.media;
    const { uploadUrl } = await createAttachment(api, upload.jobId, {
      id: attachmentId,
      mime,
      sizeBytes,
    });
    await transferFile(fileUploader, {
      media: upload.media,
      destination: { uri: apiUrl + uploadUrl, headers: buildAuthorizationHeaders(session.token) },
      signal: AbortSignal.any([session.signal, upload.abortController.signal]),
      onProgress: (progress) => updateUpload(upload.id, { progress }),
    });
    return confirmAttachment(api, attachmentId);
  }

  async function runAttempt(uploadId: string): Promise<void> {
    const upload = findUpload(uploadId);
    if (!upload) return;
    const { uri } = upload.media;
    if (!userFileStore.hasFile(uri)) {
      recordFailure(new MissingFileError(`No file exists at uri=${uri}`), uploadId);
      return;
    }
    // The previous attempt's attachment would count toward the limit, or become a duplicate.
    if (upload.attachmentId) await deleteAttachment(api, upload.attachmentId);

    const attachmentId = randomUUID();
    updateUpload(uploadId, { attachmentId });
    try {
      addCachedAttachment(queryClient, await sendAttachment(upload, attachmentId));
      removeUpload(uploadId);
      userFileStore.deleteFile(uri);
    } finally {
      if (upload.abortController.signal.aborted) await deleteAttachment(api, attachmentId);
    }
  }

  function recordFailure(error: Error, uploadId: string): void {
    if (!findUpload(uploadId)) return;
    if (isGoneError(error)) {
      removeUpload(uploadId);
      return;
    }
    updateUpload(uploadId, { error });
    if (!session.signal.aborted) showToast({ message: t("attachments.uploads.failedToast") });
  }

  return useMutation({
    mutationFn: runAttempt,
    onError: recordFailure,
    // Mutations of one scope run in sequence, which keeps the files in the selected order.
    scope: { id: "uploads" },
    meta: { skipInvalidation: true, handledErrorCodes: HANDLED_ERROR_CODES },
  });
}
