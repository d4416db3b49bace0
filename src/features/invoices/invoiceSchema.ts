import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { buildOptionalTextSchema, buildRequiredTextSchema } from "@/shared/utils/validation";

type InvoiceFormValues = Record<"externalNumber" | "invoiceDate" | "note", string>;

export function buildInvoiceSchema(t: TFunction): z.ZodType<InvoiceFormValues, InvoiceFormValues> {
  return z.object({
    externalNumber: buildRequiredTextSchema(
      t,
      MAX_LENGTHS.InvoiceCreate.externalNumber,
      t("invoices.form.numberRequired"),
    ),
    invoiceDate: z.iso.date(),
    note: buildOptionalTextSchema(t, MAX_LENGTHS.InvoiceCreate.note),
  });
}
