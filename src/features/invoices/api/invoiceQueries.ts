import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { findListedItem } from "@/shared/api/findListedItem";
import { cursorPagination, flattenPages } from "@/shared/api/pagination";
import { type InvoiceFilters, queryKeys } from "@/shared/api/queryKeys";
import type { InvoiceRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";

export function useInvoicesQuery(filters: InvoiceFilters): UseInfiniteQueryResult<InvoiceRead[]> {
  const api = useApiClient();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.invoices(filters),
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        api.GET("/invoices", { params: { query: { ...filters, cursor: pageParam } } }),
      ),
    select: flattenPages,
  });
}

/** Returns the number of the user's latest invoice in any project, since they share one sequence. */
export function useLastInvoiceNumber(): string | undefined {
  return useInvoicesQuery({ role: "provider" }).data?.[0]?.externalNumber;
}

/** Shows the invoice from a cached list until its own response arrives. */
export function useInvoiceQuery(invoiceId: string): UseQueryResult<InvoiceRead> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.invoice(invoiceId),
    queryFn: () =>
      unwrapResponse(
        api.GET("/invoices/{invoice_id}", { params: { path: { invoice_id: invoiceId } } }),
      ),
    placeholderData: () =>
      findListedItem<InvoiceRead>(queryClient, queryKeys.invoices({}), invoiceId)?.item,
  });
}
