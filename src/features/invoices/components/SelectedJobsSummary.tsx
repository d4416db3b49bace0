import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/shared/i18n/useFormatters";
import { InlineNotice, TextButton } from "@/shared/ui";
import { sumAmounts } from "@/shared/utils/amounts";

import { describeMissingAmounts, joinCaptionParts } from "../captions";
import type { InvoiceLine } from "../invoiceLines";
import { useCopyLines } from "../useCopyLines";

interface SelectedJobsSummaryProps {
  jobs: readonly InvoiceLine[];
}

export function SelectedJobsSummary({ jobs }: SelectedJobsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const copyLines = useCopyLines();
  const summary = joinCaptionParts(
    t("common.jobCount", { count: jobs.length }),
    formatCents(sumAmounts(jobs).totalCents),
    describeMissingAmounts(t, jobs),
  );

  return (
    <InlineNotice
      message={summary}
      action={
        <TextButton inline label={t("invoices.copy.action")} onPress={() => void copyLines(jobs)} />
      }
    />
  );
}
