// Applies confirmed writes to the cache, so that they stay visible if the next refetch fails.
import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { flattenPages } from "@/shared/api/pagination";
import { queryKeys } from "@/shared/api/queryKeys";
import type {
  CommentRead,
  JobRead,
  PageCommentRead,
  PageJobRead,
} from "@/shared/api/schema.generated";

import { applyLike } from "../likeState";

type CommentPages = InfiniteData<PageCommentRead>;

function updateCachedJob(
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

function updateCachedComments(
  queryClient: QueryClient,
  jobId: string,
  updateItems: (comments: CommentRead[], pageIndex: number) => CommentRead[],
): void {
  function updatePage(page: PageCommentRead, pageIndex: number): PageCommentRead {
    return { ...page, items: updateItems(page.items, pageIndex) };
  }

  queryClient.setQueryData<CommentPages>(
    queryKeys.comments(jobId),
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

export function setCachedLike(queryClient: QueryClient, jobId: string, isLiked: boolean): void {
  updateCachedJob(queryClient, jobId, (job) => applyLike(job, isLiked));
}

export function addCachedComment(queryClient: QueryClient, comment: CommentRead): void {
  // After a lost response, a refetch can deliver the comment before the retry confirms it.
  const data = queryClient.getQueryData<CommentPages>(queryKeys.comments(comment.jobId));
  if (data && flattenPages(data).some(({ id }) => id === comment.id)) return;

  updateCachedComments(queryClient, comment.jobId, (comments, pageIndex) =>
    pageIndex === 0 ? [comment, ...comments] : comments,
  );
  updateCachedJob(queryClient, comment.jobId, (job) => ({ commentCount: job.commentCount + 1 }));
}

export function removeCachedComment(queryClient: QueryClient, comment: CommentRead): void {
  updateCachedComments(queryClient, comment.jobId, (comments) =>
    comments.filter(({ id }) => id !== comment.id),
  );
}

/** Also restarts a running fetch, whose response could predate the write. */
export function invalidateJobQueries(queryClient: QueryClient, jobId: string): void {
  for (const queryKey of [queryKeys.job(jobId), queryKeys.comments(jobId), queryKeys.jobs({})]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
