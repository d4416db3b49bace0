import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/shared/api/ApiError";
import type { InvoiceJobRead, InvoiceRead } from "@/shared/api/schema.generated";
import { AppButton, BottomSheet, ConnectionHint, InlineNotice, showToast } from "@/shared/ui";
import { toCalendarDate } from "@/shared/utils/dates";

import { OutdatedJobsNotice } from "./OutdatedJobsNotice";
import { useLinkInvoiceMutation } from "../api/invoiceMutations";
import { useLastInvoiceNumber } from "../api/invoiceQueries";
import { type InvoiceFields, useInvoiceForm } from "../useInvoiceForm";
import { InvoiceFormFields } from "./InvoiceFormFields";
import { SelectedJobsSummary } from "./SelectedJobsSummary";

interface LinkInvoiceSheetProps {
  visible: boolean;
  projectId: string;
  /** The id that the new invoice gets. */
  invoiceId: string;
  jobs: readonly InvoiceJobRead[];
  /** Whether a job changed after it was shown here, which blocks the confirmation. */
  isOutdated: boolean;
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
  invoiceId,
  jobs,
  isOutdated,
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
    const jobIds = jobs.map((job) => job.id);
    linkMutation.mutate(
      { id: invoiceId, jobIds, ...fields },
      { onSuccess: handleLinked, onError: handleError },
    );
  }

  function handleLinked(invoice: InvoiceRead): void {
    form.formik.resetForm();
    showToast({ message: t("invoices.link.done", { number: invoice.externalNumber }) });
    onLinked(invoice);
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, "job_not_eligible")) onClose();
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
            disabled={isOutdated}
            loading={linkMutation.isPending}
            onPress={form.formik.handleSubmit}
          />
          <ConnectionHint />
        </>
      }
    >
      {isOutdated ? <OutdatedJobsNotice onReview={onClose} /> : <SelectedJobsSummary jobs={jobs} />}
      {notice ? <InlineNotice tone="warning" icon="info-outline" message={notice} /> : null}
      <InvoiceFormFields
        form={form}
        numberHint={lastNumber && t("invoices.form.lastNumber", { number: lastNumber })}
      />
    </BottomSheet>
  );
}
