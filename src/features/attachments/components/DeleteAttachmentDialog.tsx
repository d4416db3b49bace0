import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AttachmentRead } from "@/shared/api/schema.generated";
import { ConfirmDialog } from "@/shared/ui";

import { useDeleteAttachmentMutation } from "../api/useDeleteAttachmentMutation";
import { getMediaKind } from "../mediaRules";

interface DeleteAttachmentDialogProps {
  attachment: AttachmentRead;
  onClose: () => void;
}

export function DeleteAttachmentDialog({
  attachment,
  onClose,
}: DeleteAttachmentDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteMutation = useDeleteAttachmentMutation();

  return (
    <ConfirmDialog
      visible
      destructive
      requiresConnection
      icon="delete-outline"
      title={t(`attachments.${getMediaKind(attachment)}.deleteTitle`)}
      message={t("attachments.deleteMessage")}
      confirmLabel={t("common.delete")}
      loading={deleteMutation.isPending}
      onConfirm={() => deleteMutation.mutate(attachment, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
