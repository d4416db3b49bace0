import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AttachmentThumbnail } from "@/features/attachments/components/AttachmentThumbnail";
import type { JobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { useQueuedCompletion } from "@/shared/offline/queueSelectors";
import { sizes } from "@/shared/theme";
import { ListRow, Tag, TagRow, TonalIcon } from "@/shared/ui";
import { useRerenderEveryMinute } from "@/shared/utils/useRerenderEveryMinute";

import { getAcceptanceStep, getLockReason } from "../jobRules";
import { JobAmount } from "./post/JobAmount";
import { QueuedCompletionTag } from "./post/QueuedCompletionTag";
import { StepTag } from "./post/StepTag";

interface JobRowProps {
  job: JobRead;
  /** "waiting" is for the customer's jobs to accept. It names the provider and has no tags. */
  variant?: "default" | "waiting";
}

function renderLeading({ job, variant }: JobRowProps): ReactElement {
  const [attachment] = job.attachments;
  if (attachment) return <AttachmentThumbnail attachmentId={attachment.id} size={sizes.iconBox} />;
  if (variant === "waiting") return <TonalIcon icon="help-outline" tone="warning" />;
  if (job.acceptance === "rejected") return <TonalIcon icon="thumb-down" tone="neutral" />;
  if (job.status === "done") return <TonalIcon icon="check" tone="success" />;
  if (job.priority === "high") return <TonalIcon icon="flag" tone="error" />;
  return <TonalIcon icon="handyman" tone="info" />;
}

function useDateText({ doneAt, plannedDate, createdAt }: JobRead): string {
  const { t } = useTranslation();
  const { formatDayPhrase, formatShortWeekday } = useFormatters();
  useRerenderEveryMinute();

  if (doneAt) return t("jobs.tags.done", { day: formatDayPhrase(doneAt) });
  if (plannedDate) return t("jobs.tags.planned", { day: formatShortWeekday(plannedDate) });
  return t("jobs.list.posted", { day: formatDayPhrase(createdAt) });
}

export const JobRow = memo(function JobRow({ job, variant }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dateText = useDateText(job);
  const queuedCompletion = useQueuedCompletion(job.id);
  const step = getAcceptanceStep(job) ?? getLockReason(job);
  const isWaiting = variant === "waiting";
  const subtitleParts = isWaiting
    ? [job.owner.displayName, job.projectName, job.plannedDate && dateText]
    : [job.projectName, dateText];

  return (
    <ListRow
      title={job.title}
      titleLineCount={3}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      leading={renderLeading({ job, variant })}
      value={<JobAmount job={job} />}
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
    >
      {!isWaiting && (
        <TagRow>
          {queuedCompletion && <QueuedCompletionTag />}
          {step && <StepTag step={step} invoiceNumber={job.invoiceNumber} />}
          {job.projectArchived && <Tag icon="archive" label={t("jobs.tags.archived")} />}
        </TagRow>
      )}
    </ListRow>
  );
});
