import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CommentRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useCurrentUser } from "@/shared/session/useSession";
import { AppText } from "@/shared/ui";

import { CommentBubble } from "./CommentBubble";
import { DeleteCommentButton } from "./DeleteCommentButton";

interface SentCommentProps {
  comment: CommentRead;
  providerId: string;
  onDelete: (comment: CommentRead) => void;
}

export function SentComment({ comment, providerId, onDelete }: SentCommentProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const isOwnComment = comment.author.id === useCurrentUser().id;

  return (
    <CommentBubble
      author={comment.author}
      isAuthorProvider={comment.author.id === providerId}
      body={comment.body}
      status={
        <>
          <AppText variant="caption">{formatTimeAgo(comment.createdAt)}</AppText>
          {isOwnComment && (
            <DeleteCommentButton
              label={t("comments.deleteComment")}
              onPress={() => onDelete(comment)}
            />
          )}
        </>
      }
    />
  );
}
