import { useFormikContext } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LastLinkedInvoiceRead } from "@/shared/api/schema.generated";
import { InlineNotice, TextButton } from "@/shared/ui";

import { getNextInvoiceNumber } from "../../invoiceNumbers";
import type { InvoiceFormValues } from "../../invoiceSchema";

interface NextNumberSuggestionProps {
  lastInvoice: LastLinkedInvoiceRead;
}

/** Names the last linked number, and fills in the next one only on a press. */
export function NextNumberSuggestion({
  lastInvoice,
}: NextNumberSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<InvoiceFormValues>();
  const { externalNumber, invoiceDate } = lastInvoice;
  if (externalNumber === null || invoiceDate === null) return null;

  const nextNumber = getNextInvoiceNumber({ externalNumber, invoiceDate }, values.invoiceDate);
  const isOffered = nextNumber !== null && nextNumber !== values.externalNumber;

  return (
    <InlineNotice
      message={t("invoices.form.lastNumber", { number: externalNumber })}
      action={
        isOffered && (
          <TextButton
            inline
            label={t("invoices.form.useNumber", { number: nextNumber })}
            onPress={() => void setFieldValue("externalNumber", nextNumber)}
          />
        )
      }
    />
  );
}
