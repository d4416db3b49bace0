import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { discardQueueItem } from "@/shared/offline/queueActions";
import type { QueuedComment } from "@/shared/offline/queueItems";
import { ConfirmDialog, QuotedText } from "@/shared/ui";

interface DiscardCommentDialogProps {
  comment: QueuedComment;
  onClose: () => void;
}

/** Confirms the removal of a pending or refused comment, which needs no connection. */
export function DiscardCommentDialog({
  comment,
  onClose,
}: DiscardCommentDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      visible
      destructive
      icon="delete-outline"
      title={t("comments.discard.title")}
      message={t("comments.discard.message")}
      confirmLabel={t("comments.discard.confirm")}
      onConfirm={() => {
        discardQueueItem(comment);
        onClose();
      }}
      onCancel={onClose}
    >
      <QuotedText text={comment.body} numberOfLines={3} />
    </ConfirmDialog>
  );
}
