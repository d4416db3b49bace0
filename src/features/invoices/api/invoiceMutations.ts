import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type { InvoiceCreate, InvoiceRead, InvoiceUpdate } from "@/shared/api/schema.generated";
import { sendDeletion } from "@/shared/api/sendDeletion";
import { useApiClient } from "@/shared/api/useApiClient";
import { showToast } from "@/shared/ui";

function updateInvoice(
  api: ApiClient,
  invoiceId: string,
  body: InvoiceUpdate,
): Promise<InvoiceRead> {
  return unwrapResponse(
    api.PATCH("/invoices/{invoice_id}", { params: { path: { invoice_id: invoiceId } }, body }),
  );
}

async function linkInvoice(
  api: ApiClient,
  projectId: string,
  body: InvoiceCreate,
): Promise<InvoiceRead> {
  const invoice = await unwrapResponse(
    api.POST("/projects/{project_id}/invoices", {
      params: { path: { project_id: projectId } },
      body,
    }),
  );
  // A retry returns the invoice as first stored, so later changes to the form need an update.
  const { externalNumber, invoiceDate, note = null } = body;
  const isUpToDate =
    invoice.externalNumber === externalNumber &&
    invoice.invoiceDate === invoiceDate &&
    invoice.note === note;
  if (isUpToDate) return invoice;
  return updateInvoice(api, invoice.id, { externalNumber, invoiceDate, note });
}

export function useLinkInvoiceMutation(
  projectId: string,
): UseMutationResult<InvoiceRead, Error, InvoiceCreate> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => linkInvoice(api, projectId, body),
    onSuccess: (invoice) => {
      const { externalNumber, invoiceDate } = invoice;
      queryClient.setQueryData(queryKeys.invoice(invoice.id), invoice);
      // The next form must not offer this number again while the query refetches.
      queryClient.setQueryData(queryKeys.lastLinkedInvoice(), { externalNumber, invoiceDate });
    },
    meta: { handledErrorCodes: ["duplicate_invoice_number"] },
  });
}

export function useUpdateInvoiceMutation(
  invoiceId: string,
): UseMutationResult<InvoiceRead, Error, InvoiceUpdate> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => updateInvoice(api, invoiceId, body),
    onSuccess: (invoice) => queryClient.setQueryData(queryKeys.invoice(invoiceId), invoice),
    meta: { handledErrorCodes: ["duplicate_invoice_number"] },
  });
}

export function useUnlinkInvoiceMutation(): UseMutationResult<void, Error, InvoiceRead> {
  const { t } = useTranslation();
  const api = useApiClient();
  return useMutation({
    mutationFn: ({ id }) =>
      sendDeletion(() =>
        api.DELETE("/invoices/{invoice_id}", { params: { path: { invoice_id: id } } }),
      ),
    onSuccess: (_data, { externalNumber }) =>
      showToast({ message: t("invoices.unlink.done", { number: externalNumber }) }),
  });
}
