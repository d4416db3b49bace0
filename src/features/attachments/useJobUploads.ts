import type { JobRead } from "@/shared/api/schema.generated";
import type { QueuedUpload } from "@/shared/offline/queueItems";
import { useJobQueueItems } from "@/shared/offline/queueSelectors";

/** Returns the pending and refused uploads of `job`, in the order picked. */
export function useJobUploads(job: JobRead | undefined): QueuedUpload[] {
  const uploads = useJobQueueItems(job?.id, "upload");
  // The job can list an attachment while the response to its confirmation is late or lost.
  return uploads.filter((upload) => !job?.attachments.some(({ id }) => id === upload.attachmentId));
}
