import { format } from "date-fns/format";

import type { InvoiceJobRead, PriceItem } from "@/shared/api/schema.generated";
import { i18n } from "@/shared/i18n/i18n";
import type { Language } from "@/shared/i18n/language";
import { DECIMAL_SEPARATORS, sumJobs, toAmount } from "@/shared/utils/amounts";
import { parseDate } from "@/shared/utils/dates";
import { getPriceItemCents } from "@/shared/utils/priceItems";
import { isVatExempt } from "@/shared/utils/vat";

import { describeMissingAmounts } from "./captions";
import { convertToLatin1 } from "./latin1";

/** A job of an invoice or of the checklist, or a line of a billing request. */
export type InvoiceLine = Pick<InvoiceJobRead, "title" | "amount" | "doneAt" | "priceItems">;

const FIELD_SEPARATOR = " - ";
const PRICE_ITEM_INDENT = "  ";

/** Has no thousands separator, which invoicing software could read as a decimal separator. */
function formatPlainDecimal(decimal: string, language: Language): string {
  return decimal.replace(".", DECIMAL_SEPARATORS[language]);
}

function formatPlainAmount(amount: string, language: Language): string {
  return `${formatPlainDecimal(amount, language)} EUR`;
}

function formatRow(...fields: (string | null)[]): string {
  return convertToLatin1(fields.filter((field) => field !== null).join(FIELD_SEPARATOR));
}

/** "  Labour: 6.5 x 45.00 EUR = 292.50 EUR" */
function formatPriceItemRow(item: PriceItem, language: Language): string {
  const quantity = formatPlainDecimal(String(Number(item.quantity)), language);
  const unitPrice = formatPlainAmount(item.unitPrice, language);
  const amount = formatPlainAmount(toAmount(getPriceItemCents(item)), language);
  return (
    PRICE_ITEM_INDENT + formatRow(`${item.description}: ${quantity} x ${unitPrice} = ${amount}`)
  );
}

/**
 * Returns Latin-1 text: a row per job (title, completion date, amount) with its price items below
 * it, then the total.
 */
export function formatInvoiceLines(
  lines: readonly InvoiceLine[],
  vatRate: string | null,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  const total = sumJobs(lines);

  const jobRows = lines.flatMap(({ title, doneAt, amount, priceItems }) => [
    formatRow(
      title,
      format(parseDate(doneAt), "dd/MM/yyyy"),
      amount === null ? t("common.noAmount") : formatPlainAmount(amount, language),
    ),
    ...priceItems.map((item) => formatPriceItemRow(item, language)),
  ]);
  const totalRow = formatRow(
    t(isVatExempt(vatRate) ? "invoices.detail.total" : "invoices.copy.total"),
    formatPlainAmount(total.amount, language),
    describeMissingAmounts(t, total),
  );
  return [...jobRows, totalRow].join("\n");
}
