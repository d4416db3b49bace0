// Applies confirmed writes to the cache, so that they stay visible if the next refetch fails.
import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { updateCachedJob } from "@/shared/api/jobCache";
import { flattenPages } from "@/shared/api/pagination";
import { queryKeys } from "@/shared/api/queryKeys";
import type { CommentRead, PageCommentRead } from "@/shared/api/schema.generated";

import { applyLike } from "../likeState";

type CommentPages = InfiniteData<PageCommentRead>;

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

export function removeCachedComment(
  queryClient: QueryClient,
  jobId: string,
  commentId: string,
): void {
  updateCachedComments(queryClient, jobId, (comments) =>
    comments.filter(({ id }) => id !== commentId),
  );
}
