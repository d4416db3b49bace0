import type { TFunction } from "i18next";

import { sumAmounts } from "@/shared/utils/amounts";

export function joinCaptionParts(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(" · ");
}

/** Returns "2 without an amount", or null when every job of a sum has an amount. */
export function describeMissingAmounts(
  t: TFunction,
  jobs: readonly { amount: string | null }[],
): string | null {
  const { missingAmountCount } = sumAmounts(jobs);
  return missingAmountCount > 0 ? t("invoices.withoutAmount", { count: missingAmountCount }) : null;
}
