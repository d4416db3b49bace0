import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { InvoiceRead } from "@/shared/api/schema.generated";
import { FormSheet, showToast, useSheetForm } from "@/shared/ui";

import { InvoiceFormFields } from "./InvoiceFormFields";
import { useUpdateInvoiceMutation } from "../../api/invoiceMutations";
import { buildInvoiceSchema, getInvoiceFieldErrors } from "../../invoiceSchema";
import { useInvoiceWarnings } from "../../useInvoiceWarnings";
import { WarningNotices } from "../WarningNotices";

interface CorrectInvoiceSheetProps {
  visible: boolean;
  invoice: InvoiceRead;
  onClose: () => void;
}

export function CorrectInvoiceSheet({
  visible,
  invoice,
  onClose,
}: CorrectInvoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateMutation = useUpdateInvoiceMutation(invoice.id);
  const { externalNumber, invoiceDate, note } = invoice;
  const form = useSheetForm(visible, {
    initialValues: { externalNumber, invoiceDate, note: note ?? "" },
    schema: buildInvoiceSchema(t),
    getFieldErrors: (error) => getInvoiceFieldErrors(t, error),
    onSubmit: async (fields) => {
      await updateMutation.mutateAsync(fields);
      onClose();
      showToast({ message: t("invoices.correct.done") });
    },
  });
  const warnings = useInvoiceWarnings(invoice.projectId, form.values, { enabled: visible });

  return (
    <FormSheet
      visible={visible}
      title={t("invoices.correct.title")}
      subtitle={t("invoices.correct.subtitle")}
      form={form}
      submitLabel={t("invoices.correct.submit")}
      onClose={onClose}
    >
      <InvoiceFormFields>
        <WarningNotices warnings={warnings} />
      </InvoiceFormFields>
    </FormSheet>
  );
}
