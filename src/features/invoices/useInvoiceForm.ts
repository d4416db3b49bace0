import { type FormikContextType, useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { toFormikValidate } from "zod-formik-adapter";

import { hasErrorCode } from "@/shared/api/ApiError";
import type { InvoiceRead, InvoiceUpdate } from "@/shared/api/schema.generated";

import { buildInvoiceSchema } from "./invoiceSchema";

export type InvoiceFields = Pick<InvoiceRead, "externalNumber" | "invoiceDate" | "note">;

type InvoiceFormValues = Record<keyof InvoiceFields, string>;

export interface InvoiceForm {
  formik: FormikContextType<InvoiceFormValues>;
  /** The number's validation error, or the server's refusal of the current number and date. */
  numberError: string | undefined;
}

interface InvoiceFormOptions {
  initialFields: InvoiceFields;
  /** The mutation that `onSubmit` starts. */
  mutation: { error: Error | null; variables: InvoiceUpdate | undefined };
  onSubmit: (fields: InvoiceFields) => void;
}

export function useInvoiceForm({
  initialFields,
  mutation,
  onSubmit,
}: InvoiceFormOptions): InvoiceForm {
  const { t } = useTranslation();
  const schema = buildInvoiceSchema(t);

  const formik = useFormik<InvoiceFormValues>({
    initialValues: {
      externalNumber: initialFields.externalNumber,
      invoiceDate: initialFields.invoiceDate,
      note: initialFields.note ?? "",
    },
    enableReinitialize: true,
    validate: toFormikValidate(schema),
    onSubmit: (values) => {
      const { externalNumber, invoiceDate, note } = schema.parse(values);
      onSubmit({ externalNumber, invoiceDate, note: note || null });
    },
  });

  const isDuplicateNumber =
    hasErrorCode(mutation.error, "duplicate_invoice_number") &&
    mutation.variables?.externalNumber === formik.values.externalNumber.trim() &&
    mutation.variables.invoiceDate === formik.values.invoiceDate;
  if (isDuplicateNumber) return { formik, numberError: t("errors.codes.duplicate_invoice_number") };

  const { touched, error } = formik.getFieldMeta("externalNumber");
  return { formik, numberError: touched ? error : undefined };
}
