import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import { flattenPages } from "@/shared/api/pagination";
import { type BillingRequestFilters, queryKeys } from "@/shared/api/queryKeys";
import type {
  BillingRequestRead,
  EligibleProjectRead,
  Role,
  UninvoicedJobRead,
  WaitingRequestsRead,
} from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { usePagedQuery } from "@/shared/api/usePagedQuery";
import { useScreenQuery } from "@/shared/api/useScreenQuery";

export function fetchRequest(api: ApiClient, requestId: string): Promise<BillingRequestRead> {
  const params = { path: { request_id: requestId } };
  return unwrapResponse(api.GET("/billing-requests/{request_id}", { params }));
}

/** The listed requests have their counts and `total`, but no lines or job ids. */
export function useBillingRequestsQuery(
  filters: BillingRequestFilters,
  { minItemCount = 0 } = {},
): UseInfiniteQueryResult<BillingRequestRead[]> {
  const api = useApiClient();

  return usePagedQuery({
    queryKey: queryKeys.billingRequests(filters),
    fetchPage: (paging) => {
      const query = { ...filters, ...paging, includeLines: false };
      return unwrapResponse(api.GET("/billing-requests", { params: { query } }));
    },
    select: flattenPages<BillingRequestRead>,
    minItemCount,
  });
}

export function useBillingRequestQuery(requestId: string): UseQueryResult<BillingRequestRead> {
  const api = useApiClient();
  return useScreenQuery({
    queryKey: queryKeys.billingRequest(requestId),
    queryFn: () => fetchRequest(api, requestId),
  });
}

/** Sums the pending requests. For a customer, these are the ones that the user can approve. */
export function useWaitingRequestsQuery(role: Role): UseQueryResult<WaitingRequestsRead> {
  const api = useApiClient();
  return useScreenQuery({
    queryKey: queryKeys.waitingRequests(role),
    queryFn: () =>
      unwrapResponse(api.GET("/billing-requests/waiting", { params: { query: { role } } })),
  });
}

export function useUninvoicedJobsQuery(projectId: string): UseQueryResult<UninvoicedJobRead[]> {
  const api = useApiClient();
  const params = { path: { project_id: projectId } };
  return useScreenQuery({
    queryKey: queryKeys.uninvoicedJobs(projectId),
    queryFn: () => unwrapResponse(api.GET("/projects/{project_id}/uninvoiced-jobs", { params })),
  });
}

export function useEligibleProjectsQuery({ enabled = true } = {}): UseQueryResult<
  EligibleProjectRead[]
> {
  const api = useApiClient();
  return useScreenQuery({
    queryKey: queryKeys.eligibleProjects(),
    queryFn: () => unwrapResponse(api.GET("/eligible-projects")),
    enabled,
  });
}
