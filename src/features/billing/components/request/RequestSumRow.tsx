import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { sumAmounts, toCents } from "@/shared/utils/amounts";

import { SumRow } from "../SumRow";

interface RequestSumRowProps {
  request: BillingRequestRead;
  includedLines: BillingRequestLineRead[];
}

export function RequestSumRow({ request, includedLines }: RequestSumRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const requestedCount = request.lines.length;
  const includedCount = includedLines.length;
  const laterCents = toCents(request.requestedAmount) - sumAmounts(includedLines).totalCents;

  if (includedCount === requestedCount) {
    return <SumRow title={t("common.jobCount", { count: requestedCount })} jobs={includedLines} />;
  }
  return (
    <SumRow
      title={t("billing.request.partialJobCount", { count: includedCount, requestedCount })}
      jobs={includedLines}
      note={
        laterCents > 0
          ? t("billing.request.laterAmount", { amount: formatCents(laterCents) })
          : null
      }
    />
  );
}
