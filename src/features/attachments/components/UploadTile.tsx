import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { QueuedUpload } from "@/shared/offline/queueItems";
import { useUploadProgress } from "@/shared/offline/uploadAttemptStore";
import { colors, radii, spacing } from "@/shared/theme";
import { AppIcon, ProgressBar } from "@/shared/ui";

import { getMediaKind } from "../mediaRules";
import { DiscardUploadDialog } from "./DiscardUploadDialog";
import { MediaTile } from "./MediaTile";
import { PickedMediaPreview } from "./PickedMediaPreview";

interface UploadTileProps {
  upload: QueuedUpload;
  /** Starts at 1. */
  position: number;
}

export function UploadTile({ upload, position }: UploadTileProps): ReactElement {
  const { t } = useTranslation();
  const progress = useUploadProgress(upload.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const kind = getMediaKind(upload.media);

  return (
    <MediaTile
      removeLabel={t(`attachments.${kind}.remove`, { position })}
      onRemove={() => setIsDialogOpen(true)}
    >
      <PickedMediaPreview media={upload.media} />
      {upload.errorCode ? (
        <View style={[StyleSheet.absoluteFill, styles.failure]}>
          <View style={styles.failureBadge}>
            <AppIcon name="priority-high" size={14} color={colors.onPrimary} />
          </View>
        </View>
      ) : (
        <View style={styles.progress}>
          <ProgressBar
            progress={progress}
            label={t(`attachments.${kind}.progress`, { position })}
          />
        </View>
      )}
      {isDialogOpen && (
        <DiscardUploadDialog upload={upload} onClose={() => setIsDialogOpen(false)} />
      )}
    </MediaTile>
  );
}

const styles = StyleSheet.create({
  failure: {
    alignItems: "flex-start",
    padding: 2,
    borderWidth: 2,
    borderColor: colors.error,
    borderRadius: radii.box,
  },
  failureBadge: { padding: spacing.tiny, borderRadius: radii.pill, backgroundColor: colors.error },
  progress: {
    position: "absolute",
    right: 6,
    bottom: 6,
    left: 6,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
