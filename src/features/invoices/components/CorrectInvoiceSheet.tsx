import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { InvoiceRead } from "@/shared/api/schema.generated";
import { AppButton, BottomSheet, ConnectionHint, showToast } from "@/shared/ui";

import { useUpdateInvoiceMutation } from "../api/invoiceMutations";
import { useInvoiceForm } from "../useInvoiceForm";
import { InvoiceFormFields } from "./InvoiceFormFields";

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

  function handleUpdated(): void {
    onClose();
    showToast({ message: t("invoices.correct.done") });
  }

  const form = useInvoiceForm({
    initialFields: invoice,
    mutation: updateMutation,
    onSubmit: (fields) => updateMutation.mutate(fields, { onSuccess: handleUpdated }),
  });

  return (
    <BottomSheet
      visible={visible}
      title={t("invoices.correct.title")}
      subtitle={t("invoices.correct.subtitle")}
      onClose={onClose}
      footer={
        <>
          <AppButton
            requiresConnection
            label={t("invoices.correct.submit")}
            loading={updateMutation.isPending}
            onPress={form.formik.handleSubmit}
          />
          <ConnectionHint />
        </>
      }
    >
      <InvoiceFormFields form={form} />
    </BottomSheet>
  );
}
