import { useField } from "formik";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { DateField, FieldRow, FormikField } from "@/shared/ui";

import { getMaxInvoiceYear } from "../../invoiceSchema";

interface InvoiceFormFieldsProps {
  /** Warnings about the number and date. They appear below, so that the focused field stays in view. */
  children: ReactNode;
}

export function InvoiceFormFields({ children }: InvoiceFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [dateField, dateMeta, dateHelpers] = useField<string>("invoiceDate");

  return (
    <>
      <FieldRow>
        <FormikField
          name="externalNumber"
          label={t("invoices.form.number")}
          maxLength={MAX_LENGTHS.InvoiceCreate.externalNumber}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
        />
        <DateField
          label={t("invoices.form.date")}
          value={dateField.value}
          error={dateMeta.error}
          maxDate={`${getMaxInvoiceYear()}-12-31`}
          onChange={(calendarDate) => void dateHelpers.setValue(calendarDate)}
        />
      </FieldRow>
      {children}
      <FormikField
        name="note"
        label={t("invoices.form.note")}
        placeholder={t("invoices.form.notePlaceholder")}
        maxLength={MAX_LENGTHS.InvoiceCreate.note}
        returnKeyType="done"
      />
    </>
  );
}
