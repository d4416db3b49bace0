import type { TFunction } from "i18next";

import type { JobTotal } from "@/shared/api/schema.generated";

/** Returns "2 without an amount", or null when every job of the total has an amount. */
export function describeMissingAmounts(
  t: TFunction,
  { missingAmountCount }: JobTotal,
): string | null {
  return missingAmountCount > 0 ? t("invoices.withoutAmount", { count: missingAmountCount }) : null;
}
