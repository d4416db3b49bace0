import type { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/shared/api/queryKeys";
import type { AttachmentRead, JobRead } from "@/shared/api/schema.generated";

function listOtherAttachments(job: JobRead, attachment: AttachmentRead): AttachmentRead[] {
  return job.attachments.filter(({ id }) => id !== attachment.id);
}

export function addCachedAttachment(queryClient: QueryClient, attachment: AttachmentRead): void {
  queryClient.setQueryData<JobRead>(
    queryKeys.job(attachment.jobId),
    (job) => job && { ...job, attachments: [...listOtherAttachments(job, attachment), attachment] },
  );
}

export function removeCachedAttachment(queryClient: QueryClient, attachment: AttachmentRead): void {
  queryClient.setQueryData<JobRead>(
    queryKeys.job(attachment.jobId),
    (job) => job && { ...job, attachments: listOtherAttachments(job, attachment) },
  );
}
