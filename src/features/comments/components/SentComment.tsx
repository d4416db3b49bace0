import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReportDialog } from "@/features/attachments/components/ReportDialog";
import type { CommentRead, JobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useCurrentUser } from "@/shared/session/useSession";
import { AppText } from "@/shared/ui";

import { CommentActionButton } from "./CommentActionButton";
import { CommentBubble } from "./CommentBubble";
import { DeleteCommentDialog } from "./DeleteCommentDialog";

interface SentCommentProps {
  comment: CommentRead;
  job: JobRead;
}

export function SentComment({ comment, job }: SentCommentProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isOwnComment = comment.author.id === useCurrentUser().id;
  // FlashList can recycle this component for another comment while a dialog is open.
  const [commentToDelete, setCommentToDelete] = useState<CommentRead | null>(null);
  const [commentToReport, setCommentToReport] = useState<CommentRead | null>(null);

  return (
    <CommentBubble
      author={comment.author}
      isAuthorProvider={comment.author.id === job.owner.id}
      body={comment.body}
      status={
        <>
          <AppText variant="caption">{formatTime(comment.createdAt)}</AppText>
          {isOwnComment ? (
            <CommentActionButton
              icon="delete-outline"
              label={t("comments.deleteComment")}
              onPress={() => setCommentToDelete(comment)}
            />
          ) : (
            <CommentActionButton
              icon="outlined-flag"
              label={t("attachments.report.titles.comment")}
              onPress={() => setCommentToReport(comment)}
            />
          )}
        </>
      }
    >
      {commentToDelete && (
        <DeleteCommentDialog comment={commentToDelete} onClose={() => setCommentToDelete(null)} />
      )}
      {commentToReport && (
        <ReportDialog
          kind="comment"
          content={commentToReport}
          onClose={() => setCommentToReport(null)}
        />
      )}
    </CommentBubble>
  );
}
