import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { cursorPagination, flattenPages } from "@/shared/api/pagination";
import { type JobFilters, queryKeys } from "@/shared/api/queryKeys";
import type { JobEventRead, JobRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";

import { fetchJob, fetchJobEvents } from "./jobCalls";

// Earlier results stay on screen while the user types, and do not fill the persisted cache.
const SEARCH_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0 };

export type JobsQuery = UseInfiniteQueryResult<JobRead[]>;

export function useJobsQuery(filters: JobFilters): JobsQuery {
  const api = useApiClient();
  return useInfiniteQuery({
    ...cursorPagination,
    ...(filters.query ? SEARCH_OPTIONS : {}),
    queryKey: queryKeys.jobs(filters),
    queryFn: ({ pageParam }) =>
      unwrapResponse(api.GET("/jobs", { params: { query: { ...filters, cursor: pageParam } } })),
    select: flattenPages<JobRead>,
  });
}

export function useJobQuery(jobId: string): UseQueryResult<JobRead> {
  const api = useApiClient();
  return useQuery({
    queryKey: queryKeys.job(jobId),
    queryFn: () => fetchJob(api, jobId),
    // The cached job may have been copied from a list that is out of date.
    refetchOnMount: "always",
  });
}

export function useJobEventsQuery(jobId: string): UseQueryResult<JobEventRead[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: queryKeys.jobEvents(jobId),
    queryFn: () => fetchJobEvents(api, jobId),
  });
}
