import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { updateCachedJob } from "./jobCache";
import { flattenPages, replaceNewestItems, updateItems } from "./pagination";
import { patchQueries } from "./patchQueries";
import { queryKeys } from "./queryKeys";
import type { CommentRead, PageCommentRead } from "./schema.generated";

type CommentPages = InfiniteData<PageCommentRead>;

export function isCommentCached(
  queryClient: QueryClient,
  jobId: string,
  commentId: string | null,
): boolean {
  const list = queryClient.getQueryData<CommentPages>(queryKeys.comments(jobId));
  return list !== undefined && flattenPages(list).some(({ id }) => id === commentId);
}

export function addCachedComment(queryClient: QueryClient, comment: CommentRead): void {
  const { id, jobId } = comment;
  // After a lost response, a refetch can deliver the comment before the retry confirms it.
  if (isCommentCached(queryClient, jobId, id)) return;

  patchQueries<CommentPages>(queryClient, queryKeys.comments(jobId), (list) =>
    updateItems(list, (comments: CommentRead[], pageIndex) =>
      pageIndex === 0 ? [comment, ...comments] : comments,
    ),
  );
  updateCachedJob(queryClient, jobId, (job) => ({ commentCount: job.commentCount + 1 }));
}

export function cacheNewestComments(
  queryClient: QueryClient,
  jobId: string,
  newestPage: PageCommentRead,
): void {
  patchQueries<CommentPages>(queryClient, queryKeys.comments(jobId), (list) =>
    replaceNewestItems(list, newestPage),
  );
}

export function removeCachedComment(
  queryClient: QueryClient,
  jobId: string,
  commentId: string | null,
): void {
  if (!isCommentCached(queryClient, jobId, commentId)) return;
  patchQueries<CommentPages>(queryClient, queryKeys.comments(jobId), (list) =>
    updateItems(list, (comments: CommentRead[]) => comments.filter(({ id }) => id !== commentId)),
  );
  updateCachedJob(queryClient, jobId, (job) => ({
    commentCount: Math.max(job.commentCount - 1, 0),
  }));
}
