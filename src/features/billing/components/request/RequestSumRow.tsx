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
  const count = request.lines.length;
  const includedCount = includedLines.length;
  const laterCents = toCents(request.requestedAmount) - sumAmounts(includedLines).totalCents;

  if (includedCount === count) {
    return <SumRow title={t("common.jobCount", { count })} jobs={includedLines} />;
  }
  return (
    <SumRow
      title={t("billing.request.partialJobCount", { includedCount, count })}
      jobs={includedLines}
      note={
        laterCents > 0
          ? t("billing.request.laterAmount", { amount: formatCents(laterCents) })
          : null
      }
    />
  );
}
