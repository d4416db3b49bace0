import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useQueuedCompletion } from "@/shared/offline/queueSelectors";
import { Tag, TagRow } from "@/shared/ui";

import { QueuedCompletionTag } from "./QueuedCompletionTag";
import { StepTag } from "./StepTag";
import { listTaggedSteps } from "../../jobRules";

interface JobTagsProps {
  job: JobRead;
  leading?: ReactNode;
}

function StatusTags({ job }: JobTagsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayPhrase, formatShortWeekday } = useFormatters();
  const queuedCompletion = useQueuedCompletion(job.id);

  if (job.doneAt) {
    const label = t("jobs.tags.done", { day: formatDayPhrase(job.doneAt) });
    return <Tag tone="success" icon="check" label={label} />;
  }
  if (queuedCompletion) return <QueuedCompletionTag />;
  return (
    <>
      <Tag tone="info" label={t("jobs.tags.todo")} />
      {job.plannedDate !== null && (
        <Tag
          tone="info"
          icon="event"
          label={t("jobs.tags.planned", { day: formatShortWeekday(job.plannedDate) })}
        />
      )}
    </>
  );
}

export function JobTags({ job, leading }: JobTagsProps): ReactElement {
  return (
    <TagRow>
      {leading}
      <StatusTags job={job} />
      {listTaggedSteps(job).map((step) => (
        <StepTag key={step} step={step} invoiceNumber={job.invoiceNumber} />
      ))}
    </TagRow>
  );
}
