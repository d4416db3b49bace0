import { randomUUID } from "expo-crypto";
import { useShallow } from "zustand/react/shallow";

import type { JobRead } from "@/shared/api/schema.generated";
import type { PickedMedia } from "@/shared/services/media";
import { createUserStore } from "@/shared/session/userStores";

/** A file that is waiting, being sent or failed. It is kept only while the app runs. */
export interface Upload {
  id: string;
  jobId: string;
  media: PickedMedia;
  /** The attachment of the latest attempt. Null before the first attempt. */
  attachmentId: string | null;
  /** From 0 to 1. */
  progress: number;
  /** Null unless the latest attempt failed. */
  error: Error | null;
  /** Aborted when the user cancels the upload. */
  abortController: AbortController;
}

const useUploadStore = createUserStore<{ uploads: Upload[] }>({ uploads: [] });

export function addUpload(jobId: string, media: PickedMedia): Upload {
  const upload: Upload = {
    id: randomUUID(),
    jobId,
    media,
    attachmentId: null,
    progress: 0,
    error: null,
    abortController: new AbortController(),
  };
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  return upload;
}

export function findUpload(uploadId: string): Upload | undefined {
  return useUploadStore.getState().uploads.find(({ id }) => id === uploadId);
}

/** Does nothing for an upload that was removed, for example at sign-out. */
export function updateUpload(uploadId: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
  }));
}

export function removeUpload(uploadId: string): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter(({ id }) => id !== uploadId),
  }));
}

/** Omits an upload that `job` already lists, as happens when the confirmation's response is lost. */
export function useJobUploads(job: JobRead | undefined): Upload[] {
  return useUploadStore(
    useShallow(({ uploads }) =>
      uploads.filter(
        ({ jobId, attachmentId }) =>
          jobId === job?.id && !job.attachments.some(({ id }) => id === attachmentId),
      ),
    ),
  );
}

export function useUploadCount(): number {
  return useUploadStore(({ uploads }) => uploads.length);
}
