import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/shared/api/client";
import { MAX_PAGE_SIZE } from "@/shared/api/limits.generated";
import { flattenPages } from "@/shared/api/pagination";
import { queryKeys } from "@/shared/api/queryKeys";
import type { CommentRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { usePagedQuery } from "@/shared/api/usePagedQuery";
import { useSessionClients } from "@/shared/api/useSessionClients";
import { deleteComment } from "@/shared/offline/deletions";
import { showToast } from "@/shared/ui";

/** The data is newest first. Each next page holds earlier comments. */
export function useCommentsQuery(jobId: string): UseInfiniteQueryResult<CommentRead[]> {
  const api = useApiClient();
  const path = { job_id: jobId };
  return usePagedQuery({
    queryKey: queryKeys.comments(jobId),
    fetchPage: (query) =>
      unwrapResponse(api.GET("/jobs/{job_id}/comments", { params: { path, query } })),
    pageSize: MAX_PAGE_SIZE,
    select: flattenPages<CommentRead>,
  });
}

export function useDeleteCommentMutation(): UseMutationResult<void, Error, CommentRead> {
  const { t } = useTranslation();
  const clients = useSessionClients();
  return useMutation({
    mutationFn: ({ jobId, id }) => deleteComment(clients, jobId, id),
    onSuccess: () => showToast({ message: t("comments.deleted") }),
    meta: { skipInvalidation: true },
  });
}
