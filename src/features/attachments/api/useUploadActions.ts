import { noop } from "@tanstack/react-query";

import { useApiClient } from "@/shared/api/useApiClient";
import type { PickedMedia } from "@/shared/services/media";

import { addUpload, removeUpload, updateUpload, type Upload } from "../uploadStore";
import { deleteAttachment } from "./attachmentCalls";
import { useUploadMutation } from "./useUploadMutation";

interface UploadActions {
  /** Queues `files`. `JobUploads` shows their progress and failures. */
  startUploads: (jobId: string, files: readonly PickedMedia[]) => void;
  retryUpload: (upload: Upload) => void;
  cancelUpload: (upload: Upload) => void;
}

export function useUploadActions(): UploadActions {
  const api = useApiClient();
  const { mutate: queueAttempt } = useUploadMutation();

  return {
    startUploads(jobId, files) {
      for (const file of files) queueAttempt(addUpload(jobId, file).id);
    },

    retryUpload(upload) {
      updateUpload(upload.id, { error: null, progress: 0 });
      queueAttempt(upload.id);
    },

    cancelUpload(upload) {
      removeUpload(upload.id);
      upload.abortController.abort();
      // If this call fails, the server expires the unconfirmed attachment after an hour.
      if (upload.attachmentId) deleteAttachment(api, upload.attachmentId).catch(noop);
    },
  };
}
