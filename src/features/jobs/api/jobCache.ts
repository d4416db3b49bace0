import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { flattenPages } from "@/shared/api/pagination";
import { type AppQueryKey, queryKeys } from "@/shared/api/queryKeys";
import type { JobRead, PageJobRead } from "@/shared/api/schema.generated";

interface ListedJob {
  job: JobRead;
  fetchedAt: number;
}

function getFetchTime(queryClient: QueryClient, queryKey: AppQueryKey): number {
  return queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
}

/** Returns the copy of a job in each cached list that holds it. */
export function findListedJobs(queryClient: QueryClient, jobId: string): ListedJob[] {
  const lists = queryClient.getQueriesData<InfiniteData<PageJobRead>>({
    queryKey: queryKeys.jobs({}),
  });
  return lists.flatMap(([listKey, list]) => {
    const job = list && flattenPages(list).find(({ id }) => id === jobId);
    return job ? [{ job, fetchedAt: getFetchTime(queryClient, listKey) }] : [];
  });
}

/** Gives a job's own query the newest cached copy, so that its screen needs no request to open. */
export function copyJobFromLists(queryClient: QueryClient, jobId: string): void {
  const jobKey = queryKeys.job(jobId);
  for (const { job, fetchedAt } of findListedJobs(queryClient, jobId)) {
    if (fetchedAt > getFetchTime(queryClient, jobKey)) {
      queryClient.setQueryData(jobKey, job, { updatedAt: fetchedAt });
    }
  }
}
