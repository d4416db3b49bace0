import { FORMATTERS } from "@/shared/i18n/formatters";
import { i18n } from "@/shared/i18n/i18n";
import type { Language } from "@/shared/i18n/language";
import { toCents } from "@/shared/utils/amounts";
import { addVat, formatVatRate, isVatDue, isVatExempt } from "@/shared/utils/vat";

export interface VatDisplay {
  vatRate: string | null;
  /** The amount that is set large when VAT is due. The caption has the other. Default: "net". */
  figure?: "net" | "gross";
}

interface TotalText {
  figureText: string;
  vatCaption: string;
}

/** Formats the net `amount` as a figure and the caption that says how VAT applies to it. */
export function formatTotal(
  amount: string,
  { vatRate, figure = "net" }: VatDisplay,
  language: Language,
): TotalText {
  const t = i18n.getFixedT(language);
  const { formatAmount, formatCents } = FORMATTERS[language];
  const netText = formatAmount(amount);

  if (isVatExempt(vatRate)) return { figureText: netText, vatCaption: t("invoices.vat.exempt") };
  if (!isVatDue(vatRate)) return { figureText: netText, vatCaption: t("common.beforeVat") };

  const grossText = formatCents(addVat(toCents(amount), vatRate));
  if (figure === "net") {
    return { figureText: netText, vatCaption: t("invoices.vat.netCaption", { amount: grossText }) };
  }
  const rate = formatVatRate(vatRate, language);
  return {
    figureText: grossText,
    vatCaption: t("invoices.vat.grossCaption", { amount: netText, rate }),
  };
}
