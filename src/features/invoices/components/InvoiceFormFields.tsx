import { FormikProvider } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { DateField, FieldRow, FormField, FormikField } from "@/shared/ui";

import type { InvoiceForm } from "../useInvoiceForm";

interface InvoiceFormFieldsProps {
  form: InvoiceForm;
  numberHint?: string;
}

export function InvoiceFormFields({ form, numberHint }: InvoiceFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formik, numberError } = form;

  return (
    <FormikProvider value={formik}>
      <FieldRow>
        <FormField
          label={t("invoices.form.number")}
          value={formik.values.externalNumber}
          hint={numberHint}
          error={numberError}
          maxLength={MAX_LENGTHS.InvoiceCreate.externalNumber}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          onChangeText={(text) => void formik.setFieldValue("externalNumber", text)}
        />
        <DateField
          label={t("invoices.form.date")}
          value={formik.values.invoiceDate}
          onChange={(calendarDate) => void formik.setFieldValue("invoiceDate", calendarDate)}
        />
      </FieldRow>
      <FormikField
        name="note"
        label={t("invoices.form.note")}
        placeholder={t("invoices.form.notePlaceholder")}
        maxLength={MAX_LENGTHS.InvoiceCreate.note}
        returnKeyType="done"
      />
    </FormikProvider>
  );
}
