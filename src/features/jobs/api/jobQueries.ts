import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { isGoneError } from "@/shared/api/ApiError";
import { unwrapResponse } from "@/shared/api/client";
import { findCachedJob } from "@/shared/api/jobCache";
import { flattenPages } from "@/shared/api/pagination";
import { type JobFilters, queryKeys } from "@/shared/api/queryKeys";
import type {
  JobEventRead,
  JobRead,
  JobSummaryRead,
  PageJobRead,
} from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { usePagedQuery } from "@/shared/api/usePagedQuery";
import { useScreenQuery } from "@/shared/api/useScreenQuery";

import { useConfirmDrafts } from "../drafts/useConfirmDrafts";
import { matchesFilters, TODO_FILTERS } from "../jobFilters";
import { fetchJob } from "./jobCalls";

const PREFETCHED_JOB_COUNT = 200;

export type JobsQuery = UseInfiniteQueryResult<JobRead[]>;

export function useJobsQuery(filters: JobFilters, minItemCount?: number): JobsQuery {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: queryKeys.jobs(filters),
    fetchPage: (paging) =>
      unwrapResponse(api.GET("/jobs", { params: { query: { ...filters, ...paging } } })),
    select: flattenPages<JobRead>,
    // Earlier results stay on screen while the user types.
    placeholderData: filters.query ? keepPreviousData : undefined,
    minItemCount,
  });
}

/** Keeps the provider's to-do jobs cached, so that they open offline without an earlier visit. */
export function usePrefetchTodoJobs(): void {
  const { data: jobs } = useJobsQuery(TODO_FILTERS, PREFETCHED_JOB_COUNT);
  useConfirmDrafts(jobs);
}

/** Returns the prefetched to-do jobs that match `filters` until `query` has loaded its own. */
export function useFallbackJobs(query: JobsQuery, filters: JobFilters): JobRead[] {
  const todoList = useQueryClient().getQueryData<InfiniteData<PageJobRead>>(
    queryKeys.jobs(TODO_FILTERS),
  );
  if (!todoList || query.data || isGoneError(query.error) || filters.query) return [];
  return flattenPages(todoList).filter((job) => matchesFilters(job, filters));
}

export function useJobSummaryQuery(
  filters: JobFilters,
  { enabled }: { enabled: boolean },
): UseQueryResult<JobSummaryRead> {
  const api = useApiClient();
  return useScreenQuery({
    queryKey: queryKeys.jobSummary(filters),
    queryFn: () => unwrapResponse(api.GET("/jobs/summary", { params: { query: filters } })),
    enabled,
  });
}

export function useJobQuery(jobId: string): UseQueryResult<JobRead> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useScreenQuery({
    queryKey: queryKeys.job(jobId),
    queryFn: () => fetchJob(api, jobId),
    // A listed job opens at once, offline too. Its list may be out of date, hence the refetch.
    initialData: () => findCachedJob(queryClient, jobId)?.item,
    initialDataUpdatedAt: () => findCachedJob(queryClient, jobId)?.fetchedAt,
    refetchOnMount: "always",
  });
}

/** The data is oldest first. */
export function useJobEventsQuery(jobId: string): UseQueryResult<JobEventRead[]> {
  const api = useApiClient();
  return useScreenQuery({
    queryKey: queryKeys.jobEvents(jobId),
    queryFn: () =>
      unwrapResponse(api.GET("/jobs/{job_id}/events", { params: { path: { job_id: jobId } } })),
  });
}
