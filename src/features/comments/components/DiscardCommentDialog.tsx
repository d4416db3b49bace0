import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, QuotedText } from "@/shared/ui";

interface DiscardCommentDialogProps {
  body: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms the removal of a pending or failed comment, which needs no connection. */
export function DiscardCommentDialog({
  body,
  onConfirm,
  onCancel,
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
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <QuotedText text={body} numberOfLines={3} />
    </ConfirmDialog>
  );
}
