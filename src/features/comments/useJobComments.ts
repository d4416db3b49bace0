import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import type { CommentRead, JobRead } from "@/shared/api/schema.generated";
import type { QueuedComment } from "@/shared/offline/queueItems";
import { useJobQueueItems, useWithdrawnCommentIds } from "@/shared/offline/queueSelectors";

import { useCommentsQuery } from "./api/commentQueries";

export interface JobComments {
  query: UseInfiniteQueryResult<CommentRead[]>;
  /** Oldest first. */
  sentComments: CommentRead[];
  /** The user's pending and refused comments, oldest first. */
  unsentComments: QueuedComment[];
  /** The job counts comments that no loaded or earlier page holds: render `CommentsFallback`. */
  hasMissingComments: boolean;
}

export function useJobComments(job: JobRead): JobComments {
  const query = useCommentsQuery(job.id);
  const queuedComments = useJobQueueItems(job.id, "comment");
  const withdrawnIds = useWithdrawnCommentIds();

  const comments = useMemo(() => {
    const loadedComments = query.data ?? [];
    const loadedIds = new Set(loadedComments.map(({ id }) => id));
    return {
      sentComments: loadedComments.filter(({ id }) => !withdrawnIds.includes(id)).reverse(),
      // A comment whose response was lost is both on the server and in the queue.
      unsentComments: queuedComments.filter(({ id }) => !loadedIds.has(id)),
    };
  }, [query.data, queuedComments, withdrawnIds]);

  const loadedCount = query.data?.length ?? 0;
  const hasMissingComments = !query.hasNextPage && loadedCount < job.commentCount;
  return { query, ...comments, hasMissingComments };
}
