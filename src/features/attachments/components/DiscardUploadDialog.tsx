import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { discardQueueItem } from "@/shared/offline/queueActions";
import type { QueuedUpload } from "@/shared/offline/queueItems";
import { ConfirmDialog } from "@/shared/ui";

import { getMediaKind } from "../mediaRules";

interface DiscardUploadDialogProps {
  upload: QueuedUpload;
  onClose: () => void;
}

export function DiscardUploadDialog({ upload, onClose }: DiscardUploadDialogProps): ReactElement {
  const { t } = useTranslation();
  const kind = getMediaKind(upload.media);

  return (
    <ConfirmDialog
      visible
      destructive
      icon="delete-outline"
      title={t(`attachments.${kind}.discardTitle`)}
      message={t(`attachments.${kind}.discardMessage`)}
      confirmLabel={t(`attachments.${kind}.discard`)}
      onConfirm={() => {
        discardQueueItem(upload);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
