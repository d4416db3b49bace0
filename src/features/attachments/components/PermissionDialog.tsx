import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MediaSource } from "@/shared/services/media";
import { useServices } from "@/shared/services/useServices";
import { ConfirmDialog } from "@/shared/ui";

interface PermissionDialogProps {
  deniedSource: MediaSource;
  onClose: () => void;
}

export function PermissionDialog({ deniedSource, onClose }: PermissionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const permission = deniedSource === "library" ? "library" : "camera";

  function openSettings(): void {
    onClose();
    void systemSettings.openAppSettings();
  }

  return (
    <ConfirmDialog
      visible
      icon={permission === "library" ? "photo-library" : "photo-camera"}
      title={t(`attachments.permission.${permission}Title`)}
      message={t(`attachments.permission.${permission}Message`)}
      confirmLabel={t("common.openSettings")}
      cancelLabel={t("attachments.permission.dismiss")}
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
