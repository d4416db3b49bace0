import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UninvoicedJobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { AmountText, CheckableRow, Tag, TagRow } from "@/shared/ui";

import { listObjections } from "../../checklistRules";

interface ChecklistRowProps {
  job: UninvoicedJobRead;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function ChecklistRow({ job, checked, onChange }: ChecklistRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayPhrase } = useFormatters();
  const isApproved = job.billingStatus === "approved";
  const objections = listObjections(job);

  return (
    <CheckableRow
      valueBesideTitle
      checked={checked}
      title={job.title}
      titleLineCount={4}
      subtitle={t("invoices.jobDone", { day: formatDayPhrase(job.doneAt) })}
      value={<AmountText amount={job.amount} />}
      onChange={onChange}
    >
      {(isApproved || objections.length > 0) && (
        <TagRow>
          {isApproved && (
            <Tag tone="primary" icon="done-all" label={t("billing.checklist.approvedTag")} />
          )}
          {objections.map((objection) => (
            <Tag
              key={objection}
              tone={objection === "jobRejected" ? "error" : "warning"}
              label={t(`billing.objections.${objection}.tag`)}
            />
          ))}
        </TagRow>
      )}
    </CheckableRow>
  );
}
