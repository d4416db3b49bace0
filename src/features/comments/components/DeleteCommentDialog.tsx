import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CommentRead } from "@/shared/api/schema.generated";
import { ConfirmDialog, QuotedText } from "@/shared/ui";

import { useDeleteCommentMutation } from "../api/commentQueries";

interface DeleteCommentDialogProps {
  comment: CommentRead;
  onClose: () => void;
}

export function DeleteCommentDialog({ comment, onClose }: DeleteCommentDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteMutation = useDeleteCommentMutation();

  return (
    <ConfirmDialog
      visible
      destructive
      requiresConnection
      icon="delete-outline"
      title={t("comments.deleteTitle")}
      message={t("comments.deleteMessage")}
      confirmLabel={t("common.delete")}
      loading={deleteMutation.isPending}
      onConfirm={() => deleteMutation.mutate(comment, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <QuotedText text={comment.body} numberOfLines={3} />
    </ConfirmDialog>
  );
}
