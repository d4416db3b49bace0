import type { CommentRead } from "@/shared/api/schema.generated";
import {
  type FailedComment,
  listQueuedComments,
  listWithdrawnCommentIds,
  type QueuedComment,
  type QueueState,
} from "@/shared/offline/queueStore";

interface CommentGroups {
  sentComments: CommentRead[];
  failedComments: FailedComment[];
  pendingComments: QueuedComment[];
}

/** Merges `loadedComments` (newest first) with `queue`. Each group is oldest first. */
export function groupComments(
  jobId: string,
  loadedComments: CommentRead[],
  queue: QueueState,
): CommentGroups {
  const loadedIds = loadedComments.map(({ id }) => id);
  const withdrawnIds = listWithdrawnCommentIds(queue.pendingItems);
  const queuedComments = listQueuedComments(queue.pendingItems, jobId);

  return {
    sentComments: loadedComments.filter(({ id }) => !withdrawnIds.includes(id)).reverse(),
    failedComments: queue.failedComments.filter((comment) => comment.jobId === jobId),
    // A comment whose response was lost is both on the server and in the queue.
    pendingComments: queuedComments.filter(({ id }) => !loadedIds.includes(id)),
  };
}
