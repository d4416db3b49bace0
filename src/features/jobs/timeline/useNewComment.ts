import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { useMarkRead } from "@/features/notifications/api/useMarkRead";
import { useIsForeground } from "@/features/notifications/useIsForeground";
import type { CommentRead, NotificationRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";

import { useUnreadJobNotifications } from "../api/useUnreadJobNotifications";

interface NewComment {
  /** The oldest comment that is unread or arrived after opening, and has not been on screen. */
  newComment?: CommentRead;
  /** Records that `comment` is on screen, which also covers every earlier one. It is stable. */
  markSeen: (comment: CommentRead) => void;
}

function useMarkReadWhileVisible(notifications: NotificationRead[]): void {
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  // A string, so that the effect runs only when the ids change.
  const joinedIds = notifications.map(({ id }) => id).join(",");

  useEffect(() => {
    if (joinedIds && isFocused && isForeground) markRead({ ids: joinedIds.split(",") });
  }, [joinedIds, isFocused, isForeground, markRead]);
}

/**
 * Finds the next new comment, and marks the job's notifications read: that of a comment once it has
 * been on screen, the others at once. `comments` is newest first, or undefined while loading.
 */
export function useNewComment(jobId: string, comments: CommentRead[] | undefined): NewComment {
  const currentUser = useCurrentUser();
  const unreadNotifications = useUnreadJobNotifications(jobId);
  const [lastSeenTime, setLastSeenTime] = useState(0);
  const [initialComments, setInitialComments] = useState(comments);
  if (comments && !initialComments) setInitialComments(comments);

  function isSeen({ createdAt }: { createdAt: string }): boolean {
    return Date.parse(createdAt) <= lastSeenTime;
  }

  // A notification's own time stands in for a comment that is not loaded.
  function isNotificationSeen(notification: NotificationRead): boolean {
    if (notification.commentId === null) return true;
    return isSeen(comments?.find(({ id }) => id === notification.commentId) ?? notification);
  }

  function isNew({ id, author, createdAt }: CommentRead): boolean {
    if (unreadNotifications.some(({ commentId }) => commentId === id)) return true;
    const newestAtOpening = initialComments?.[0];
    const hasArrived =
      !newestAtOpening || Date.parse(createdAt) > Date.parse(newestAtOpening.createdAt);
    return hasArrived && author.id !== currentUser.id;
  }

  useMarkReadWhileVisible(unreadNotifications.filter(isNotificationSeen));

  const markSeen = useCallback((comment: CommentRead) => {
    setLastSeenTime((time) => Math.max(time, Date.parse(comment.createdAt)));
  }, []);

  const newComment = comments?.findLast((comment) => !isSeen(comment) && isNew(comment));
  return { newComment, markSeen };
}
