import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AttachmentThumbnail } from "@/features/attachments/components/AttachmentThumbnail";
import type { JobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { useQueuedCompletion } from "@/shared/offline/queueSelectors";
import { sizes } from "@/shared/theme";
import { AppText, ListRow, Tag, TagRow, TonalIcon } from "@/shared/ui";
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

function RowDate({ job }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayPhrase, formatShortWeekday } = useFormatters();
  const { doneAt, plannedDate, createdAt } = job;
  useRerenderEveryMinute();

  function getDateText(): string {
    if (doneAt) return t("jobs.tags.done", { day: formatDayPhrase(doneAt) });
    if (plannedDate) return t("jobs.tags.planned", { day: formatShortWeekday(plannedDate) });
    return t("jobs.list.posted", { day: formatDayPhrase(createdAt) });
  }

  return <AppText variant="caption">{getDateText()}</AppText>;
}

function RowDetails({ job }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const queuedCompletion = useQueuedCompletion(job.id);
  const acceptanceStep = getAcceptanceStep(job);
  const billingStep = getLockReason(job);

  return (
    <TagRow>
      {queuedCompletion && <QueuedCompletionTag />}
      {acceptanceStep && <StepTag step={acceptanceStep} />}
      {billingStep && <StepTag step={billingStep} invoiceNumber={job.invoiceNumber} />}
      {job.projectArchived && <Tag icon="archive" label={t("jobs.tags.archived")} />}
      <RowDate job={job} />
    </TagRow>
  );
}

export const JobRow = memo(function JobRow({ job, variant }: JobRowProps): ReactElement {
  const navigation = useRootNavigation();
  const isWaiting = variant === "waiting";

  return (
    <ListRow
      valueBesideTitle
      title={job.title}
      titleLineCount={3}
      subtitle={isWaiting ? `${job.owner.displayName} · ${job.projectName}` : job.projectName}
      leading={renderLeading({ job, variant })}
      value={<JobAmount job={job} />}
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
    >
      {isWaiting ? job.plannedDate !== null && <RowDate job={job} /> : <RowDetails job={job} />}
    </ListRow>
  );
});
