import { enqueueUploads } from "@/shared/offline/queueActions";
import type { PickedMedia } from "@/shared/services/media";

export function useUploadActions(): {
  startUploads: (jobId: string, files: readonly PickedMedia[]) => void;
} {
  return { startUploads: (id, files) => enqueueUploads({ id, title: "" }, files) };
}
