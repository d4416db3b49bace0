import { format } from "date-fns";

import type { InvoiceJobRead } from "@/shared/api/schema.generated";
import { i18n } from "@/shared/i18n/i18n";
import type { Language } from "@/shared/i18n/language";
import { sumAmounts, toCents } from "@/shared/utils/amounts";
import { parseDate } from "@/shared/utils/dates";

import { convertToLatin1 } from "./latin1";

/** A job of an invoice or of the checklist, or a line of a billing request. */
export type InvoiceLine = Pick<InvoiceJobRead, "title" | "amount" | "doneAt">;

const DECIMAL_SEPARATORS: Record<Language, string> = { en: ".", it: "," };
const FIELD_SEPARATOR = " - ";

/** Has no thousands separator, which invoicing software could read as a decimal separator. */
function formatPlainAmount(cents: number, language: Language): string {
  const fraction = String(cents % 100).padStart(2, "0");
  return `${Math.trunc(cents / 100)}${DECIMAL_SEPARATORS[language]}${fraction} EUR`;
}

/** Returns one Latin-1 text line per job (title, completion date, amount), then the total. */
export function formatInvoiceLines(lines: readonly InvoiceLine[], language: Language): string {
  const t = i18n.getFixedT(language);
  const { totalCents, missingAmountCount } = sumAmounts(lines);

  const jobRows = lines.map(({ title, doneAt, amount }) => [
    title,
    format(parseDate(doneAt), "dd/MM/yyyy"),
    amount === null ? t("common.noAmount") : formatPlainAmount(toCents(amount), language),
  ]);
  const totalRow = [t("invoices.copy.total"), formatPlainAmount(totalCents, language)];
  if (missingAmountCount > 0) {
    totalRow.push(t("invoices.withoutAmount", { count: missingAmountCount }));
  }

  return [...jobRows, totalRow].map((row) => convertToLatin1(row.join(FIELD_SEPARATOR))).join("\n");
}
