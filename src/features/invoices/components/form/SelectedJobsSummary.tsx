import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/shared/i18n/useFormatters";
import { InlineNotice, TextButton } from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";
import { joinCaptionParts } from "@/shared/utils/text";

import { describeMissingAmounts } from "../../captions";
import type { InvoiceLine } from "../../invoiceLines";
import { useCopyLines } from "../../useCopyLines";

interface SelectedJobsSummaryProps {
  jobs: readonly InvoiceLine[];
  vatRate: string | null;
}

export function SelectedJobsSummary({ jobs, vatRate }: SelectedJobsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const copyLines = useCopyLines(vatRate);
  const total = sumJobs(jobs);
  const summary = joinCaptionParts([
    t("common.jobCount", { count: jobs.length }),
    formatAmount(total.amount),
    describeMissingAmounts(t, total),
  ]);

  return (
    <InlineNotice
      message={summary}
      action={
        <TextButton inline label={t("invoices.copy.action")} onPress={() => void copyLines(jobs)} />
      }
    />
  );
}
