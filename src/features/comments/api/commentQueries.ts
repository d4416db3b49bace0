import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { cursorPagination, flattenPages } from "@/shared/api/pagination";
import { queryKeys } from "@/shared/api/queryKeys";
import type { CommentRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";

import { removeCachedComment } from "./cacheUpdates";
import { deleteComment } from "./deleteComment";

/** The data is newest first. Each next page holds earlier comments. */
export function useCommentsQuery(jobId: string): UseInfiniteQueryResult<CommentRead[]> {
  const api = useApiClient();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.comments(jobId),
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        api.GET("/jobs/{job_id}/comments", {
          params: { path: { job_id: jobId }, query: { cursor: pageParam } },
        }),
      ),
    select: flattenPages,
  });
}

export function useDeleteCommentMutation(): UseMutationResult<void, Error, CommentRead> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (comment) => deleteComment(api, comment.id),
    onSuccess: (_data, comment) => removeCachedComment(queryClient, comment.jobId, comment.id),
  });
}
