import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { isPendingItem, type QueuedComment } from "@/shared/offline/queueItems";
import { useCurrentUser } from "@/shared/session/useSession";
import { Tag } from "@/shared/ui";

import { CommentActionButton } from "./CommentActionButton";
import { CommentBubble } from "./CommentBubble";
import { DiscardCommentDialog } from "./DiscardCommentDialog";
import { RefusedCommentActions } from "./RefusedCommentActions";

interface UnsentCommentProps {
  comment: QueuedComment;
  job: JobRead;
}

export function UnsentComment({ comment, job }: UnsentCommentProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  // FlashList can recycle this component for another comment while the dialog is open.
  const [commentToDiscard, setCommentToDiscard] = useState<QueuedComment | null>(null);
  const isPending = isPendingItem(comment);

  const status = isPending ? (
    <>
      <Tag tone="warning" icon="schedule" label={t("comments.pending")} />
      <CommentActionButton
        icon="delete-outline"
        label={t("comments.discard.pendingAction")}
        onPress={() => setCommentToDiscard(comment)}
      />
    </>
  ) : (
    <Tag tone="error" icon="error-outline" label={t("comments.notSent")} />
  );

  return (
    <CommentBubble
      author={user}
      isAuthorProvider={job.role === "provider"}
      body={comment.body}
      status={status}
    >
      {!isPending && (
        <RefusedCommentActions comment={comment} onDiscard={() => setCommentToDiscard(comment)} />
      )}
      {commentToDiscard && (
        <DiscardCommentDialog
          comment={commentToDiscard}
          onClose={() => setCommentToDiscard(null)}
        />
      )}
    </CommentBubble>
  );
}
