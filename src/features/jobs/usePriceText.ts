import { useTranslation } from "react-i18next";

import { useFormatters } from "@/shared/i18n/useFormatters";

/** Returns "€680.00 before VAT", or "No amount". */
export function usePriceText(amount: string | null): string {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  if (amount === null) return t("common.noAmount");
  return t("jobs.beforeVat", { amount: formatAmount(amount) });
}
