// A job is cached in its own query and in any number of lists. These functions keep the copies equal.
import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { type CachedItem, findListedItem } from "./findListedItem";
import { flattenPages, updateItems } from "./pagination";
import { patchQueries } from "./patchQueries";
import { type AppQueryKey, queryKeys } from "./queryKeys";
import type { AttachmentRead, JobRead, PageJobRead } from "./schema.generated";

type JobPages = InfiniteData<PageJobRead>;
type LikeState = Pick<JobRead, "likeCount" | "likedByMe">;

const FILTERED_FIELDS = ["status", "acceptance", "priority"] as const;

/** Returns the jobs that the query at `queryKey` holds. */
export function listQueryJobs(queryClient: QueryClient, queryKey: AppQueryKey): JobRead[] {
  const [resource] = queryKey;
  if (resource === "job") {
    const job = queryClient.getQueryData<JobRead>(queryKey);
    return job ? [job] : [];
  }
  const list = resource === "jobs" && queryClient.getQueryData<JobPages>(queryKey);
  return list ? flattenPages(list) : [];
}

function hasLeftList([, filters]: AppQueryKey, oldJob: JobRead, newJob: JobRead): boolean {
  return FILTERED_FIELDS.some(
    (field) => oldJob[field] === filters[field] && newJob[field] !== filters[field],
  );
}

function updateAllJobs(queryClient: QueryClient, updateJob: (job: JobRead) => JobRead): void {
  patchQueries(queryClient, ["job", {}], updateJob);
  patchQueries<JobPages>(queryClient, queryKeys.jobs({}), (list, listKey) =>
    updateItems(list, (jobs: JobRead[]) =>
      jobs.flatMap((job) => {
        const newJob = updateJob(job);
        return hasLeftList(listKey, job, newJob) ? [] : [newJob];
      }),
    ),
  );
}

/** Replaces all copies of `receivedJobs` with the highest version. The received one wins a tie. */
export function reconcileJobs(queryClient: QueryClient, receivedJobs: JobRead[]): void {
  if (receivedJobs.length === 0) return;
  const newestJobsById = new Map(receivedJobs.map((job) => [job.id, job]));
  for (const { queryKey } of queryClient.getQueryCache().getAll()) {
    for (const cachedJob of listQueryJobs(queryClient, queryKey)) {
      const newestJob = newestJobsById.get(cachedJob.id);
      if (newestJob && cachedJob.version > newestJob.version) {
        newestJobsById.set(cachedJob.id, cachedJob);
      }
    }
  }
  updateAllJobs(queryClient, (job) => newestJobsById.get(job.id) ?? job);
}

/** Stores the job that a write returned. */
export function cacheJob(queryClient: QueryClient, job: JobRead): void {
  const jobKey = queryKeys.job(job.id);
  if (!queryClient.getQueryData(jobKey)) queryClient.setQueryData(jobKey, job);
  reconcileJobs(queryClient, [job]);
}

/** Returns the copy of a job in any cached list. */
export function findCachedJob(
  queryClient: QueryClient,
  jobId: string,
): CachedItem<JobRead> | undefined {
  return findListedItem(queryClient, queryKeys.jobs({}), jobId);
}

export function removeListedJob(queryClient: QueryClient, jobId: string): void {
  patchQueries<JobPages>(queryClient, queryKeys.jobs({}), (list) =>
    updateItems(list, (jobs: JobRead[]) => jobs.filter(({ id }) => id !== jobId)),
  );
}

export function updateCachedJob(
  queryClient: QueryClient,
  jobId: string,
  getChanges: (job: JobRead) => Partial<JobRead>,
): void {
  updateAllJobs(queryClient, (job) => (job.id === jobId ? { ...job, ...getChanges(job) } : job));
}

/** Idempotent, so `state` may already include the like or unlike. */
export function applyLike(state: LikeState, isLiked: boolean): LikeState {
  const otherUsersLikeCount = state.likedByMe ? state.likeCount - 1 : state.likeCount;
  return { likedByMe: isLiked, likeCount: isLiked ? otherUsersLikeCount + 1 : otherUsersLikeCount };
}

export function addCachedAttachment(queryClient: QueryClient, attachment: AttachmentRead): void {
  updateCachedJob(queryClient, attachment.jobId, ({ attachments }) => {
    const isListed = attachments.some(({ id }) => id === attachment.id);
    return isListed ? {} : { attachments: [...attachments, attachment] };
  });
}

export function removeCachedAttachment(
  queryClient: QueryClient,
  jobId: string,
  attachmentId: string,
): void {
  updateCachedJob(queryClient, jobId, ({ attachments }) => ({
    attachments: attachments.filter(({ id }) => id !== attachmentId),
  }));
}
