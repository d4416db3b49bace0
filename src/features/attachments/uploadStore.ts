import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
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

/** The system purged the file from the cache, for example while it waited in a draft. */
export class MissingFileError extends Error {}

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

/** True when the job lists the attachment although the confirmation's response is late or lost. */
function isConfirmed(upload: Upload, job: JobRead | undefined): boolean {
  return job?.attachments.some(({ id }) => id === upload.attachmentId) ?? false;
}

/** Returns the unfinished uploads of `job`, and removes the confirmed ones from the store. */
export function useJobUploads(job: JobRead | undefined): Upload[] {
  const uploads = useUploadStore(
    useShallow((state) => state.uploads.filter(({ jobId }) => jobId === job?.id)),
  );

  useEffect(() => {
    for (const upload of uploads) {
      if (isConfirmed(upload, job)) removeUpload(upload.id);
    }
  }, [uploads, job]);

  return uploads.filter((upload) => !isConfirmed(upload, job));
}

export function useUploadCount(): number {
  return useUploadStore(({ uploads }) => uploads.length);
}
