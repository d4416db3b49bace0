import type { JobFilters } from "@/shared/api/queryKeys";
import type { JobSummaryRead, TotalsRead } from "@/shared/api/schema.generated";
import type { JobListKind } from "@/shared/navigation/routes";

import { useJobSummaryQuery } from "./api/jobQueries";

/** Returns the figures of the Home tile `kind`, or those of the search results within its list. */
export function useListSummary(
  kind: JobListKind,
  filters: JobFilters,
  totals: TotalsRead | undefined,
): JobSummaryRead | undefined {
  const hasTile = kind !== "search" && kind !== "awaitingAnswer";
  const isSearch = Boolean(filters.query);
  const { data: searchSummary } = useJobSummaryQuery(filters, { enabled: hasTile && isSearch });

  if (!hasTile) return undefined;
  if (isSearch) return searchSummary;
  if (!totals) return undefined;
  const { uninvoicedAmount: amount, missingAmountCount } = totals;
  return { jobCount: totals[`${kind}Count`], amount, missingAmountCount };
}
