import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CommentRead } from "@/shared/api/schema.generated";
import { ConfirmDialog, QuotedText, showToast } from "@/shared/ui";

import { useDeleteCommentMutation } from "../api/commentQueries";

interface DeleteCommentDialogProps {
  comment: CommentRead;
  onClose: () => void;
}

export function DeleteCommentDialog({ comment, onClose }: DeleteCommentDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteMutation = useDeleteCommentMutation();

  function deleteComment(): void {
    deleteMutation.mutate(comment, {
      onSuccess: () => {
        onClose();
        showToast({ message: t("comments.deleted") });
      },
    });
  }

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
      onConfirm={deleteComment}
      onCancel={onClose}
    >
      <QuotedText text={comment.body} numberOfLines={3} />
    </ConfirmDialog>
  );
}
