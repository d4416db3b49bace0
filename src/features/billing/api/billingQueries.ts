import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { cursorPagination, flattenPages } from "@/shared/api/pagination";
import { type BillingRequestFilters, queryKeys } from "@/shared/api/queryKeys";
import type { BillingRequestRead, PageBillingRequestRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";

export function useBillingRequestsQuery(
  filters: BillingRequestFilters,
): UseInfiniteQueryResult<BillingRequestRead[]> {
  const api = useApiClient();

  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.billingRequests(filters),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET("/billing-requests", { params: { query: { ...filters, cursor } } })),
    select: flattenPages<BillingRequestRead>,
  });
}

function findListedRequest(
  queryClient: QueryClient,
  requestId: string,
): BillingRequestRead | undefined {
  return queryClient
    .getQueriesData<InfiniteData<PageBillingRequestRead>>({
      queryKey: queryKeys.billingRequests({}),
    })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((request) => request.id === requestId);
}

export function useBillingRequestQuery(requestId: string): UseQueryResult<BillingRequestRead> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: queryKeys.billingRequest(requestId),
    queryFn: () =>
      unwrapResponse(
        api.GET("/billing-requests/{request_id}", { params: { path: { request_id: requestId } } }),
      ),
    placeholderData: () => findListedRequest(queryClient, requestId),
  });
}
