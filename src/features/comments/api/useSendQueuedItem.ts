import { notifyManager, useMutation, useQueryClient } from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { invalidateJobQueries } from "@/shared/api/jobCache";
import { useApiClient } from "@/shared/api/useApiClient";
import type {
  QueuedComment,
  QueuedItem,
  QueuedLike,
  QueuedWithdrawal,
} from "@/shared/offline/queueStore";

import { addCachedComment, removeCachedComment, setCachedLike } from "./cacheUpdates";
import { deleteComment } from "./deleteComment";

function waitForQueryObservers(): Promise<void> {
  return new Promise((resolve) => notifyManager.schedule(resolve));
}

/** Returns a stable function that sends one queued item and applies it to the query cache. */
export function useSendQueuedItem(): (item: QueuedItem) => Promise<void> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  async function sendComment({ id, jobId, body }: QueuedComment): Promise<void> {
    const comment = await unwrapResponse(
      api.POST("/jobs/{job_id}/comments", {
        params: { path: { job_id: jobId } },
        body: { id, body },
      }),
    );
    // The body is empty if the author deleted the comment between a lost response and its retry.
    if (comment.body !== "") addCachedComment(queryClient, comment);
  }

  async function sendLike({ jobId, isLiked }: QueuedLike): Promise<void> {
    const options = { params: { path: { job_id: jobId } } };
    await unwrapResponse(
      isLiked
        ? api.PUT("/jobs/{job_id}/like", options)
        : api.DELETE("/jobs/{job_id}/like", options),
    );
    setCachedLike(queryClient, jobId, isLiked);
  }

  async function sendWithdrawal({ jobId, commentId }: QueuedWithdrawal): Promise<void> {
    await deleteComment(api, commentId);
    removeCachedComment(queryClient, jobId, commentId);
  }

  function sendItem(item: QueuedItem): Promise<void> {
    if (item.kind === "comment") return sendComment(item);
    if (item.kind === "like") return sendLike(item);
    return sendWithdrawal(item);
  }

  const { mutateAsync } = useMutation({
    mutationFn: sendItem,
    onSuccess: async (_data, item) => {
      invalidateJobQueries(queryClient, item.jobId);
      // The item leaves the queue next. Screens must have the new data by then, or they flicker.
      await waitForQueryObservers();
    },
    meta: {
      skipInvalidation: true,
      // The queue retries after these errors, and the item stays marked as pending.
      handledErrorCodes: [
        "network_error",
        "internal_error",
        "database_unavailable",
        "rate_limited",
      ],
    },
  });
  return mutateAsync;
}
