import type { QueryClient } from "@tanstack/react-query";

import { invalidateJobQueries, updateCachedJob } from "@/shared/api/jobCache";
import type { AttachmentRead, JobRead } from "@/shared/api/schema.generated";

function listOtherAttachments(job: JobRead, attachment: AttachmentRead): AttachmentRead[] {
  return job.attachments.filter(({ id }) => id !== attachment.id);
}

export function addCachedAttachment(queryClient: QueryClient, attachment: AttachmentRead): void {
  updateCachedJob(queryClient, attachment.jobId, (job) => ({
    attachments: [...listOtherAttachments(job, attachment), attachment],
  }));
  invalidateJobQueries(queryClient, attachment.jobId);
}

export function removeCachedAttachment(queryClient: QueryClient, attachment: AttachmentRead): void {
  updateCachedJob(queryClient, attachment.jobId, (job) => ({
    attachments: listOtherAttachments(job, attachment),
  }));
  invalidateJobQueries(queryClient, attachment.jobId);
}
