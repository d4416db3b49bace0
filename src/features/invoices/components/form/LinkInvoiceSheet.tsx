import { type ReactElement, useEffectEvent, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/shared/api/ApiError";
import type { InvoiceRead, UninvoicedJobRead } from "@/shared/api/schema.generated";
import { FormSheet, showToast, useSubmitForm } from "@/shared/ui";
import { toCalendarDate } from "@/shared/utils/dates";

import { InvoiceFormFields } from "./InvoiceFormFields";
import { NextNumberSuggestion } from "./NextNumberSuggestion";
import { SelectedJobsSummary } from "./SelectedJobsSummary";
import { useLinkInvoiceMutation } from "../../api/invoiceMutations";
import { useLastLinkedInvoiceQuery } from "../../api/invoiceQueries";
import { buildInvoiceSchema, getInvoiceFieldErrors, type InvoiceFields } from "../../invoiceSchema";
import { buildJobReferences } from "../../jobReferences";
import { useInvoiceWarnings } from "../../useInvoiceWarnings";
import { OutdatedJobsNotice } from "../OutdatedJobsNotice";
import { WarningNotices } from "../WarningNotices";

interface LinkInvoiceSheetProps {
  visible: boolean;
  projectId: string;
  /** The id that the new invoice gets. */
  invoiceId: string;
  jobs: readonly UninvoicedJobRead[];
  vatRate: string | null;
  /** Whether a job changed after it was shown here, which blocks the confirmation. */
  isOutdated: boolean;
  /** The warnings about `jobs`, shown above the fields. */
  warnings: readonly string[];
  /** Must unmount the sheet. */
  onLinked: (invoice: InvoiceRead) => void;
  onClose: () => void;
}

/** Keeps its input while hidden, so that the user can change the selection and return. */
export function LinkInvoiceSheet({
  visible,
  projectId,
  invoiceId,
  jobs,
  vatRate,
  isOutdated,
  warnings,
  onLinked,
  onClose,
}: LinkInvoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: lastInvoice } = useLastLinkedInvoiceQuery();
  const linkMutation = useLinkInvoiceMutation(projectId);
  const form = useSubmitForm({
    initialValues: { externalNumber: "", invoiceDate: toCalendarDate(new Date()), note: "" },
    schema: buildInvoiceSchema(t),
    getFieldErrors: (error) => getInvoiceFieldErrors(t, error),
    onSubmit: linkInvoice,
  });
  const fieldWarnings = useInvoiceWarnings(projectId, form.values, { enabled: visible });

  // The screen can stay mounted past midnight. A date that the user chose is kept.
  const proposeCurrentDate = useEffectEvent(() => {
    if (form.values.invoiceDate !== form.initialValues.invoiceDate) return;
    form.resetForm({ values: { ...form.values, invoiceDate: toCalendarDate(new Date()) } });
  });
  useLayoutEffect(() => {
    if (visible) proposeCurrentDate();
  }, [visible]);

  async function linkInvoice(fields: InvoiceFields): Promise<void> {
    const body = { id: invoiceId, ...buildJobReferences(jobs), ...fields };
    const invoice = await linkMutation.mutateAsync(body, { onError: handleError });
    showToast({ message: t("invoices.link.done", { number: invoice.externalNumber }) });
    onLinked(invoice);
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, "job_not_eligible", "version_conflict")) onClose();
  }

  return (
    <FormSheet
      visible={visible}
      title={t("invoices.link.title")}
      subtitle={t("invoices.link.subtitle")}
      form={form}
      submitLabel={t("invoices.link.submit", { count: jobs.length })}
      submitDisabled={isOutdated}
      onClose={onClose}
    >
      {isOutdated ? (
        <OutdatedJobsNotice onReview={onClose} />
      ) : (
        <SelectedJobsSummary jobs={jobs} vatRate={vatRate} />
      )}
      <WarningNotices warnings={warnings} />
      {lastInvoice && <NextNumberSuggestion lastInvoice={lastInvoice} />}
      <InvoiceFormFields>
        <WarningNotices warnings={fieldWarnings} />
      </InvoiceFormFields>
    </FormSheet>
  );
}
