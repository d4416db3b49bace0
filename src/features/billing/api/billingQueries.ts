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
import { type BillingRequestFilters, queryKeys } from "@/shared/api/queryKeys";
import type { BillingRequestRead, UninvoicedJobRead } from "@/shared/api/schema.generated";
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

/** Shows the request from a cached list until its own response arrives. */
export function useBillingRequestQuery(requestId: string): UseQueryResult<BillingRequestRead> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { request_id: requestId } };

  return useQuery({
    queryKey: queryKeys.billingRequest(requestId),
    queryFn: () => unwrapResponse(api.GET("/billing-requests/{request_id}", { params })),
    placeholderData: () =>
      findListedItem<BillingRequestRead>(queryClient, queryKeys.billingRequests({}), requestId)
        ?.item,
  });
}

export function useUninvoicedJobsQuery(projectId: string): UseQueryResult<UninvoicedJobRead[]> {
  const api = useApiClient();
  const params = { path: { project_id: projectId } };
  return useQuery({
    queryKey: queryKeys.uninvoicedJobs(projectId),
    queryFn: () => unwrapResponse(api.GET("/projects/{project_id}/uninvoiced-jobs", { params })),
  });
}
