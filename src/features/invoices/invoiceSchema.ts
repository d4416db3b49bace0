import type { TFunction } from "i18next";
import { z } from "zod";

import { hasErrorCode } from "@/shared/api/ApiError";
import { MAX_LENGTHS, MIN_INVOICE_YEAR } from "@/shared/api/limits.generated";
import type { InvoiceRead } from "@/shared/api/schema.generated";
import { parseDate } from "@/shared/utils/dates";
import { buildOptionalTextSchema, buildRequiredTextSchema } from "@/shared/utils/validation";

export type InvoiceFields = Pick<InvoiceRead, "externalNumber" | "invoiceDate" | "note">;

export type InvoiceFormValues = Record<keyof InvoiceFields, string>;

export function getMaxInvoiceYear(): number {
  return new Date().getFullYear() + 1;
}

function hasPossibleYear(invoiceDate: string): boolean {
  const year = parseDate(invoiceDate).getFullYear();
  return year >= MIN_INVOICE_YEAR && year <= getMaxInvoiceYear();
}

export function buildInvoiceSchema(t: TFunction): z.ZodType<InvoiceFields, InvoiceFormValues> {
  const yearRange = { minYear: MIN_INVOICE_YEAR, maxYear: getMaxInvoiceYear() };
  return z.object({
    externalNumber: buildRequiredTextSchema(
      t,
      MAX_LENGTHS.InvoiceCreate.externalNumber,
      t("invoices.form.numberRequired"),
    ),
    invoiceDate: z.iso.date().refine(hasPossibleYear, t("invoices.form.impossibleYear", yearRange)),
    note: buildOptionalTextSchema(t, MAX_LENGTHS.InvoiceCreate.note).transform(
      (note) => note || null,
    ),
  });
}

/** Returns the field errors for a refusal by the server, or undefined if it concerns no field. */
export function getInvoiceFieldErrors(
  t: TFunction,
  error: unknown,
): Partial<InvoiceFormValues> | undefined {
  if (!hasErrorCode(error, "duplicate_invoice_number")) return undefined;
  return { externalNumber: t("errors.codes.duplicate_invoice_number") };
}
