import type { JobEventRead } from "@/shared/api/schema.generated";
import { FORMATTERS } from "@/shared/i18n/formatters";
import { i18n } from "@/shared/i18n/i18n";
import type { Language } from "@/shared/i18n/language";
import { toCents } from "@/shared/utils/amounts";
import { addVat, formatVatRate, isVatDue, isVatExempt } from "@/shared/utils/vat";

/** The price of a job, or of a job event's snapshot. */
type JobPrice = Pick<JobEventRead, "amount" | "isBillable" | "vatRate">;

/** Returns "€680.00", "No amount" or "No charge". */
export function formatNetPrice({ amount, isBillable }: JobPrice, language: Language): string {
  const t = i18n.getFixedT(language);
  if (isBillable === false) return t("jobs.price.noCharge");
  return amount === null ? t("common.noAmount") : FORMATTERS[language].formatAmount(amount);
}

/** Like `formatNetPrice`, with what is known about VAT: "€829.60 with 22% VAT". */
export function formatPriceWithVat(price: JobPrice, language: Language): string {
  const t = i18n.getFixedT(language);
  const { amount, isBillable, vatRate } = price;
  const netText = formatNetPrice(price, language);
  if (amount === null || isBillable === false) return netText;
  if (isVatExempt(vatRate)) return t("jobs.price.vatExempt", { amount: netText });
  if (!isVatDue(vatRate)) return t("jobs.price.beforeVat", { amount: netText });
  return t("jobs.price.withVat", {
    amount: FORMATTERS[language].formatCents(addVat(toCents(amount), vatRate)),
    rate: formatVatRate(vatRate, language),
  });
}

/** Like `formatNetPrice`, with the VAT rate if there is one: "€680.00 + 22% VAT". */
export function formatPriceWithRate(price: JobPrice, language: Language): string {
  const t = i18n.getFixedT(language);
  const { amount, isBillable, vatRate } = price;
  const netText = formatNetPrice(price, language);
  if (amount === null || isBillable === false || vatRate === null) return netText;
  if (isVatExempt(vatRate)) return t("jobs.price.vatExempt", { amount: netText });
  return t("jobs.price.plusVat", { amount: netText, rate: formatVatRate(vatRate, language) });
}
