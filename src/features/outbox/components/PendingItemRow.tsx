import { isToday } from "date-fns/isToday";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatters } from "@/shared/i18n/useFormatters";
import type { VisibleQueueItem } from "@/shared/offline/queueItems";
import { useUploadProgress } from "@/shared/offline/uploadAttemptStore";
import { spacing } from "@/shared/theme";
import { AppText, IconButton, ListRow, ProgressBar } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

import { QueueItemIcon } from "./QueueItemIcon";
import { getDisplayKind } from "../itemDisplay";

interface PendingItemRowProps {
  item: VisibleQueueItem;
  onDiscard: (item: VisibleQueueItem) => void;
}

export function PendingItemRow({ item, onDiscard }: PendingItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const progress = useUploadProgress(item.id);
  const title = t(`outbox.pendingTitles.${getDisplayKind(item)}`);
  const time = isToday(item.queuedAt) ? formatTime(item.queuedAt) : formatDay(item.queuedAt);

  return (
    <ListRow
      title={title}
      subtitle={joinCaptionParts([item.jobTitle, time])}
      leading={<QueueItemIcon item={item} />}
      trailing={
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t("outbox.discardLabel", { title, jobTitle: item.jobTitle })}
          onPress={() => onDiscard(item)}
          style={styles.discardButton}
        />
      }
    >
      {item.kind === "comment" ? (
        <AppText numberOfLines={2}>{item.body}</AppText>
      ) : (
        progress > 0 && <ProgressBar progress={progress} label={title} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  discardButton: { marginHorizontal: -spacing.small },
});
