import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { loadNextPage } from "@/shared/api/pagination";
import type { CommentRead, JobRead } from "@/shared/api/schema.generated";
import { type QueuedComment, useQueueStore, withdrawComment } from "@/shared/offline/queueStore";
import { useCurrentUser } from "@/shared/session/useSession";
import { AppText, ConnectionHint, ContentCard, Tag, TextButton } from "@/shared/ui";
import { useRerenderEveryMinute } from "@/shared/utils/useRerenderEveryMinute";

import { CommentBubble } from "./CommentBubble";
import { CommentsFallback } from "./CommentsFallback";
import { DeleteCommentButton } from "./DeleteCommentButton";
import { DeleteCommentDialog } from "./DeleteCommentDialog";
import { DiscardCommentDialog } from "./DiscardCommentDialog";
import { FailedCommentActions } from "./FailedCommentActions";
import { SentComment } from "./SentComment";
import { useCommentsQuery } from "../api/commentQueries";
import { groupComments } from "../groupComments";

interface CommentListProps {
  job: JobRead;
}

/** The Comments card: sent comments oldest first, then the user's failed and pending ones. */
export function CommentList({ job }: CommentListProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useCommentsQuery(job.id);
  const queue = useQueueStore();
  const [commentToDelete, setCommentToDelete] = useState<CommentRead | null>(null);
  const [commentToWithdraw, setCommentToWithdraw] = useState<QueuedComment | null>(null);
  useRerenderEveryMinute();

  const { sentComments, failedComments, pendingComments } = groupComments(
    job.id,
    query.data ?? [],
    queue,
  );
  const hasUnloadedComments = !query.data && job.commentCount > 0;
  const visibleCount = sentComments.length + pendingComments.length + failedComments.length;
  const isProvider = job.role === "provider";

  return (
    <ContentCard title={t("comments.title")}>
      {hasUnloadedComments && <CommentsFallback query={query} />}
      {!hasUnloadedComments && visibleCount === 0 && (
        <AppText color="onSurfaceVariant">{t("comments.empty")}</AppText>
      )}
      {query.hasNextPage && (
        <>
          <TextButton
            inline
            requiresConnection
            icon="expand-less"
            label={t("comments.showEarlier")}
            loading={query.isFetchingNextPage}
            onPress={() => void loadNextPage(query)}
          />
          <ConnectionHint />
        </>
      )}
      {sentComments.map((comment) => (
        <SentComment
          key={comment.id}
          comment={comment}
          providerId={job.owner.id}
          onDelete={setCommentToDelete}
        />
      ))}
      {failedComments.map((comment) => (
        <CommentBubble
          key={comment.id}
          author={user}
          isAuthorProvider={isProvider}
          body={comment.body}
          status={<Tag tone="error" icon="error-outline" label={t("comments.failed.tag")} />}
        >
          <FailedCommentActions comment={comment} />
        </CommentBubble>
      ))}
      {pendingComments.map((comment) => (
        <CommentBubble
          key={comment.id}
          author={user}
          isAuthorProvider={isProvider}
          body={comment.body}
          status={
            <>
              <Tag tone="warning" icon="schedule" label={t("comments.pending")} />
              <DeleteCommentButton
                label={t("comments.discard.pendingAction")}
                onPress={() => setCommentToWithdraw(comment)}
              />
            </>
          }
        />
      ))}
      {commentToDelete && (
        <DeleteCommentDialog comment={commentToDelete} onClose={() => setCommentToDelete(null)} />
      )}
      {commentToWithdraw && (
        <DiscardCommentDialog
          body={commentToWithdraw.body}
          onConfirm={() => {
            withdrawComment(commentToWithdraw);
            setCommentToWithdraw(null);
          }}
          onCancel={() => setCommentToWithdraw(null)}
        />
      )}
    </ContentCard>
  );
}
