import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { queryKeys } from "./queryKeys";
import type { JobRead, PageJobRead } from "./schema.generated";

/** Applies `getChanges` to the job's own query and to every job list that holds it. */
export function updateCachedJob(
  queryClient: QueryClient,
  jobId: string,
  getChanges: (job: JobRead) => Partial<JobRead>,
): void {
  function updateJob(job: JobRead): JobRead {
    return job.id === jobId ? { ...job, ...getChanges(job) } : job;
  }

  function updatePage(page: PageJobRead): PageJobRead {
    return { ...page, items: page.items.map(updateJob) };
  }

  queryClient.setQueryData<JobRead>(queryKeys.job(jobId), (job) => job && updateJob(job));
  queryClient.setQueriesData<InfiniteData<PageJobRead>>(
    { queryKey: queryKeys.jobs({}) },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

/** Also restarts a running fetch, whose response could predate the write. */
export function invalidateJobQueries(queryClient: QueryClient, jobId: string): void {
  for (const queryKey of [queryKeys.job(jobId), queryKeys.comments(jobId), queryKeys.jobs({})]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
