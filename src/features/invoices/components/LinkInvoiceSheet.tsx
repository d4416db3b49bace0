import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { InvoiceJobRead, InvoiceRead } from "@/shared/api/schema.generated";
import { AppButton, BottomSheet, ConnectionHint, InlineNotice, showToast } from "@/shared/ui";
import { toCalendarDate } from "@/shared/utils/dates";

import { useLinkInvoiceMutation } from "../api/invoiceMutations";
import { useLastInvoiceNumber } from "../api/invoiceQueries";
import { type InvoiceFields, useInvoiceForm } from "../useInvoiceForm";
import { InvoiceFormFields } from "./InvoiceFormFields";
import { SelectedJobsSummary } from "./SelectedJobsSummary";

interface LinkInvoiceSheetProps {
  visible: boolean;
  projectId: string;
  jobs: readonly InvoiceJobRead[];
  /** A consequence of linking these jobs, shown above the fields. */
  notice?: string;
  /** Must hide the sheet. */
  onLinked: (invoice: InvoiceRead) => void;
  onClose: () => void;
}

/** Keeps its input while hidden, so that the user can change the selection and return. */
export function LinkInvoiceSheet({
  visible,
  projectId,
  jobs,
  notice,
  onLinked,
  onClose,
}: LinkInvoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const lastNumber = useLastInvoiceNumber();
  const linkMutation = useLinkInvoiceMutation(projectId);
  const [today] = useState(() => toCalendarDate(new Date()));
  const form = useInvoiceForm({
    initialFields: { externalNumber: "", invoiceDate: today, note: null },
    mutation: linkMutation,
    onSubmit: linkInvoice,
  });

  function linkInvoice(fields: InvoiceFields): void {
    const jobIds = jobs.map((job) => job.id).sort();
    // A failed call may have been stored, so a retry for the same jobs reuses its id.
    const failedBody = linkMutation.isError ? linkMutation.variables : undefined;
    const id = failedBody?.jobIds.join() === jobIds.join() ? failedBody.id : randomUUID();
    linkMutation.mutate({ id, jobIds, ...fields }, { onSuccess: handleLinked });
  }

  function handleLinked(invoice: InvoiceRead): void {
    form.formik.resetForm();
    showToast({ message: t("invoices.link.done", { number: invoice.externalNumber }) });
    onLinked(invoice);
  }

  return (
    <BottomSheet
      visible={visible}
      title={t("invoices.link.title")}
      subtitle={t("invoices.link.subtitle")}
      onClose={onClose}
      footer={
        <>
          <AppButton
            requiresConnection
            label={t("invoices.link.submit", { count: jobs.length })}
            disabled={jobs.length === 0}
            loading={linkMutation.isPending}
            onPress={form.formik.handleSubmit}
          />
          <ConnectionHint />
        </>
      }
    >
      <SelectedJobsSummary jobs={jobs} />
      {notice ? <InlineNotice tone="warning" icon="info-outline" message={notice} /> : null}
      <InvoiceFormFields
        form={form}
        numberHint={lastNumber && t("invoices.form.lastNumber", { number: lastNumber })}
      />
    </BottomSheet>
  );
}
