import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/shared/ui";

import { PermissionDialog } from "./PermissionDialog";
import type { MediaPickerControls } from "../useMediaPicker";
import { useSaveCopyMutation } from "../useSaveCopyMutation";

interface MediaPickerDialogsProps {
  picker: MediaPickerControls;
}

export function MediaPickerDialogs({ picker }: MediaPickerDialogsProps): ReactElement | null {
  const { t } = useTranslation();
  const saveCopyMutation = useSaveCopyMutation();
  const { deniedSource, refusedRecording, closeDialog } = picker;

  if (deniedSource) return <PermissionDialog deniedSource={deniedSource} onClose={closeDialog} />;
  if (!refusedRecording) return null;

  return (
    <ConfirmDialog
      visible
      icon="videocam"
      title={refusedRecording.reason}
      message={t("attachments.refusals.recordingMessage")}
      confirmLabel={t("outbox.saveCopy")}
      loading={saveCopyMutation.isPending}
      onConfirm={() => saveCopyMutation.mutate(refusedRecording.file, { onSuccess: closeDialog })}
      onCancel={closeDialog}
    />
  );
}
