import { useField } from "formik";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { DateField, FieldRow, FormikField } from "@/shared/ui";

import { getMaxInvoiceYear } from "../../invoiceSchema";

interface InvoiceFormFieldsProps {
  /** Notices about the number and date, shown above them, where the keyboard covers nothing. */
  children: ReactNode;
}

export function InvoiceFormFields({ children }: InvoiceFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [dateField, dateMeta, dateHelpers] = useField<string>("invoiceDate");

  return (
    <>
      {children}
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
