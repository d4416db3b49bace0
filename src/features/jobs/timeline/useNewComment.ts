import { useCallback, useState } from "react";

import { useActivityQuery } from "@/features/notifications/api/notificationQueries";
import { useMarkNotificationsRead } from "@/features/notifications/api/useMarkNotificationsRead";
import type { CommentRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";

interface NewComment {
  /** The newest comment of another user, if it is new and has not been on screen. */
  newComment?: CommentRead;
  /** Records that `comment` is on screen, which also covers every earlier one. It is stable. */
  markSeen: (comment: CommentRead) => void;
}

/**
 * Finds a comment that is unread or arrived after the job was opened, and marks the job's
 * notifications read once there is none. `comments` is newest first, or undefined while loading.
 */
export function useNewComment(jobId: string, comments: CommentRead[] | undefined): NewComment {
  const currentUser = useCurrentUser();
  const { data: activity } = useActivityQuery();
  const [lastSeenTime, setLastSeenTime] = useState(0);
  const [initialComments, setInitialComments] = useState(comments);
  if (comments && !initialComments) setInitialComments(comments);

  function isSeen(comment: CommentRead | undefined): boolean {
    return comment !== undefined && Date.parse(comment.createdAt) <= lastSeenTime;
  }

  // A notification can arrive before its comment is loaded.
  const unreadCommentId = activity?.notifications.find(
    (notification) =>
      notification.jobId === jobId && notification.commentId && notification.readAt === null,
  )?.commentId;
  const hasUnreadComment =
    Boolean(unreadCommentId) && !isSeen(comments?.find(({ id }) => id === unreadCommentId));
  useMarkNotificationsRead({ jobId }, { enabled: !hasUnreadComment });

  const markSeen = useCallback((comment: CommentRead) => {
    setLastSeenTime((time) => Math.max(time, Date.parse(comment.createdAt)));
  }, []);

  const newestComment = comments?.find(({ author }) => author.id !== currentUser.id);
  const hasArrived = !initialComments?.some(({ id }) => id === newestComment?.id);
  const isNew = !isSeen(newestComment) && (hasArrived || hasUnreadComment);
  return { newComment: isNew ? newestComment : undefined, markSeen };
}
