import {
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { findListedItem } from "@/shared/api/findListedItem";
import { flattenPages } from "@/shared/api/pagination";
import { type InvoiceFilters, queryKeys } from "@/shared/api/queryKeys";
import type {
  InvoiceMonthRead,
  InvoiceRead,
  LastLinkedInvoiceRead,
  Role,
} from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { usePagedQuery } from "@/shared/api/usePagedQuery";
import { useScreenQuery } from "@/shared/api/useScreenQuery";

/** Selects the user's projects in one role, or one of them. */
export interface ProjectScope {
  role: Role;
  projectId?: string;
}

export function useInvoicesQuery(
  filters: InvoiceFilters,
  { enabled = true } = {},
): UseInfiniteQueryResult<InvoiceRead[]> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: queryKeys.invoices(filters),
    fetchPage: (paging) =>
      unwrapResponse(api.GET("/invoices", { params: { query: { ...filters, ...paging } } })),
    select: flattenPages<InvoiceRead>,
    enabled,
  });
}

/** The months that have an invoice, newest first. */
export function useInvoiceMonthsQuery(scope: ProjectScope): UseQueryResult<InvoiceMonthRead[]> {
  const api = useApiClient();
  return useScreenQuery({
    queryKey: queryKeys.invoiceMonths(scope),
    queryFn: () =>
      unwrapResponse(api.GET("/invoices/monthly-totals", { params: { query: scope } })),
  });
}

/** The invoice that the user linked last in any project, since they share one sequence. */
export function useLastLinkedInvoiceQuery(): UseQueryResult<LastLinkedInvoiceRead> {
  const api = useApiClient();
  return useScreenQuery({
    queryKey: queryKeys.lastLinkedInvoice(),
    queryFn: () => unwrapResponse(api.GET("/invoices/last-linked")),
  });
}

/** Shows the invoice from a cached list until its own response arrives. */
export function useInvoiceQuery(invoiceId: string): UseQueryResult<InvoiceRead> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useScreenQuery({
    queryKey: queryKeys.invoice(invoiceId),
    queryFn: () =>
      unwrapResponse(
        api.GET("/invoices/{invoice_id}", { params: { path: { invoice_id: invoiceId } } }),
      ),
    placeholderData: () =>
      findListedItem<InvoiceRead>(queryClient, queryKeys.invoices({}), invoiceId)?.item,
  });
}
