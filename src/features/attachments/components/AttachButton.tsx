import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_ATTACHMENTS_PER_JOB } from "@/shared/api/limits.generated";
import type { JobRead } from "@/shared/api/schema.generated";
import { enqueueUploads } from "@/shared/offline/queueActions";
import type { MediaSource } from "@/shared/services/media";
import { ActionSheet, IconButton, type SheetAction, showToast } from "@/shared/ui";

import { MAX_ATTACHMENT_MEGABYTES } from "../mediaRules";
import { MEDIA_SOURCES } from "../mediaSources";
import { useJobUploads } from "../useJobUploads";
import { useMediaPicker } from "../useMediaPicker";
import { MediaPickerDialogs } from "./MediaPickerDialogs";

interface AttachButtonProps {
  job: JobRead;
  /** Lets the screen scroll to `JobUploads`. */
  onUploadsStarted?: () => void;
}

export function AttachButton({ job, onUploadsStarted }: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const uploads = useJobUploads(job);
  const picker = useMediaPicker();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingCount = MAX_ATTACHMENTS_PER_JOB - job.attachments.length - uploads.length;
  const isAtLimit = remainingCount <= 0;

  async function attachMedia(source: MediaSource): Promise<void> {
    const { acceptedFiles, refusalMessage } = await picker.pickMedia(source, remainingCount);
    if (refusalMessage) showToast({ message: refusalMessage });
    if (acceptedFiles.length === 0) return;
    enqueueUploads(job, acceptedFiles);
    onUploadsStarted?.();
  }

  const videoHint = t("attachments.videoHint", { megabytes: MAX_ATTACHMENT_MEGABYTES });
  const actions = MEDIA_SOURCES.map<SheetAction>(({ source, icon }) => ({
    label: t(`attachments.sources.${source}`),
    icon,
    description: source === "videoCamera" ? videoHint : undefined,
    disabled: isAtLimit,
    onPress: () => void attachMedia(source),
  }));

  return (
    <>
      <IconButton
        icon="add-a-photo"
        label={t("attachments.add")}
        color="primary"
        loading={picker.isPicking}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        visible={isSheetOpen}
        title={t("attachments.add")}
        subtitle={isAtLimit ? t("errors.codes.attachment_limit_reached") : undefined}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
      <MediaPickerDialogs picker={picker} />
    </>
  );
}
