import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_ATTACHMENTS_PER_JOB } from "@/shared/api/limits.generated";
import type { AttachmentRead, JobRead } from "@/shared/api/schema.generated";
import type { MediaSource, PickedMedia } from "@/shared/services/media";
import { spacing } from "@/shared/theme";
import { FieldLayout, IconButton } from "@/shared/ui";

import { getMediaKind } from "../mediaRules";
import { MEDIA_SOURCES } from "../mediaSources";
import { useJobUploads } from "../useJobUploads";
import { useMediaPicker } from "../useMediaPicker";
import { DeleteAttachmentDialog } from "./DeleteAttachmentDialog";
import { JobUploads } from "./JobUploads";
import { MediaPickerDialogs } from "./MediaPickerDialogs";
import { MEDIA_TILE_SIZE, MediaTile } from "./MediaTile";
import { PickedMediaPreview } from "./PickedMediaPreview";
import { PlayBadge } from "./PlayBadge";
import { PreparingOverlay } from "./PreparingOverlay";
import { ThumbnailImage } from "./ThumbnailImage";

interface MediaFieldProps {
  /** The files to pass to `enqueueUploads` once the job is saved. */
  value: readonly PickedMedia[];
  onChange: (files: PickedMedia[]) => void;
  /** The job being edited. Its attachments come first and count toward the limit. */
  job?: JobRead;
}

export function MediaField({ value, onChange, job }: MediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const uploads = useJobUploads(job);
  const picker = useMediaPicker();
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const [attachmentToDelete, setAttachmentToDelete] = useState<AttachmentRead | null>(null);
  const attachments = job?.attachments ?? [];
  const fileCount = attachments.length + uploads.length + value.length;
  const remainingCount = MAX_ATTACHMENTS_PER_JOB - fileCount;

  async function addFiles(source: MediaSource): Promise<void> {
    const selection = await picker.pickMedia(source, remainingCount);
    setRefusalMessage(selection.refusalMessage);
    if (selection.acceptedFiles.length > 0) onChange([...value, ...selection.acceptedFiles]);
  }

  function removeFile(removedFile: PickedMedia): void {
    setRefusalMessage(null);
    onChange(value.filter((file) => file !== removedFile));
  }

  return (
    <FieldLayout
      label={t("attachments.fieldLabel")}
      counter={t("attachments.counter", { position: fileCount, total: MAX_ATTACHMENTS_PER_JOB })}
      error={refusalMessage ?? undefined}
    >
      <View style={styles.tiles}>
        {attachments.map((attachment, index) => (
          <MediaTile
            key={attachment.id}
            removeLabel={t(`attachments.${getMediaKind(attachment)}.remove`, {
              position: index + 1,
            })}
            onRemove={() => setAttachmentToDelete(attachment)}
          >
            <ThumbnailImage attachmentId={attachment.id} />
            {getMediaKind(attachment) === "video" && <PlayBadge />}
          </MediaTile>
        ))}
        {value.map((file, index) => (
          <MediaTile
            key={file.fileName}
            removeLabel={t(`attachments.${getMediaKind(file)}.remove`, {
              position: attachments.length + index + 1,
            })}
            onRemove={() => removeFile(file)}
          >
            <PickedMediaPreview media={file} />
          </MediaTile>
        ))}
        {remainingCount > 0 &&
          MEDIA_SOURCES.map(({ source, icon }) => (
            <IconButton
              key={source}
              icon={icon}
              tone="primary"
              label={t(`attachments.sources.${source}`)}
              onPress={() => void addFiles(source)}
              style={styles.sourceButton}
            />
          ))}
      </View>
      {job && <JobUploads job={job} />}
      {picker.isPicking && <PreparingOverlay />}
      <MediaPickerDialogs picker={picker} />
      {attachmentToDelete && (
        <DeleteAttachmentDialog
          attachment={attachmentToDelete}
          onClose={() => setAttachmentToDelete(null)}
        />
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
  sourceButton: { width: MEDIA_TILE_SIZE, height: MEDIA_TILE_SIZE },
});
