import { memo, type ReactElement } from "react";

import { AttachmentThumbnail } from "@/features/attachments/components/AttachmentThumbnail";
import type { JobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { sizes } from "@/shared/theme";
import { AmountText, ListRow, TonalIcon } from "@/shared/ui";
import { useRerenderEveryMinute } from "@/shared/utils/useRerenderEveryMinute";

import { useOpenJob } from "../useOpenJob";

interface JobRowProps {
  job: JobRead;
  /** Replaces the project and day. The row then ends in a chevron instead of the amount. */
  subtitle?: string;
}

function renderLeading(job: JobRead): ReactElement {
  const [attachment] = job.attachments;
  if (attachment) return <AttachmentThumbnail attachmentId={attachment.id} size={sizes.iconBox} />;
  if (job.status === "done") return <TonalIcon icon="check" tone="success" />;
  if (job.priority === "high") return <TonalIcon icon="flag" tone="error" />;
  return <TonalIcon icon="handyman" tone="info" />;
}

export const JobRow = memo(function JobRow({ job, subtitle }: JobRowProps): ReactElement {
  const { formatDay } = useFormatters();
  const openJob = useOpenJob();
  useRerenderEveryMinute();
  const hasCustomSubtitle = subtitle !== undefined;

  return (
    <ListRow
      title={job.title}
      titleLineCount={3}
      subtitle={subtitle ?? `${job.projectName} · ${formatDay(job.doneAt ?? job.createdAt)}`}
      leading={renderLeading(job)}
      value={!hasCustomSubtitle && <AmountText amount={job.amount} />}
      chevron={hasCustomSubtitle}
      onPress={() => openJob({ jobId: job.id })}
    />
  );
});
