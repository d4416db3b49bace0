import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { Tag, TagRow } from "@/shared/ui";

import { isAwaitingAnswer } from "../../jobRules";

interface JobTagsProps {
  job: JobRead;
  leading?: ReactNode;
}

export function JobTags({ job, leading }: JobTagsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayPhrase } = useFormatters();
  const { doneAt, acceptance, billingStatus, invoiceNumber } = job;

  return (
    <TagRow>
      {leading}
      {doneAt ? (
        <Tag
          tone="success"
          icon="check"
          label={t("jobs.tags.done", { day: formatDayPhrase(doneAt) })}
        />
      ) : (
        <Tag tone="info" label={t("jobs.tags.todo")} />
      )}
      {isAwaitingAnswer(job) && <Tag tone="warning" label={t("jobs.tags.pending")} />}
      {acceptance === "accepted" && <Tag tone="primary" label={t("jobs.tags.accepted")} />}
      {acceptance === "rejected" && <Tag tone="error" label={t("jobs.tags.rejected")} />}
      {billingStatus === "requested" && (
        <Tag tone="warning" icon="schedule" label={t("jobs.tags.requested")} />
      )}
      {billingStatus === "approved" && (
        <Tag tone="primary" icon="fact-check" label={t("jobs.tags.approved")} />
      )}
      {invoiceNumber !== null && (
        <Tag
          tone="neutral"
          icon="receipt-long"
          label={t("jobs.tags.invoiced", { invoiceNumber })}
        />
      )}
    </TagRow>
  );
}
