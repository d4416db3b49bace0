import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { copyCommentText } from "@/features/comments/copyCommentText";
import { getRefusalReason } from "@/shared/offline/getRefusalReason";
import { retryQueueItem } from "@/shared/offline/queueActions";
import { canRetryItem, type VisibleQueueItem } from "@/shared/offline/queueItems";
import { spacing } from "@/shared/theme";
import { AppButton, AppText, ButtonRow, ContentCard, QuotedText } from "@/shared/ui";

import { QueueItemIcon } from "./QueueItemIcon";
import { SaveCopyButton } from "./SaveCopyButton";
import { getDisplayKind, hasContent } from "../itemDisplay";

interface RefusedItemCardProps {
  item: VisibleQueueItem;
  onDiscard: (item: VisibleQueueItem) => void;
}

const MAX_BODY_LINE_COUNT = 6;

export function RefusedItemCard({ item, onDiscard }: RefusedItemCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ContentCard>
      <View style={styles.header}>
        <QueueItemIcon item={item} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {t(`outbox.refusedTitles.${getDisplayKind(item)}`)}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {item.jobTitle}
          </AppText>
          <AppText variant="captionStrong" color="error">
            {getRefusalReason(item)}
          </AppText>
        </View>
      </View>
      {item.kind === "comment" && (
        <QuotedText text={item.body} numberOfLines={MAX_BODY_LINE_COUNT} />
      )}
      <ButtonRow>
        <AppButton
          compact
          variant={hasContent(item) ? "danger" : "neutral"}
          label={t(hasContent(item) ? "outbox.discard" : "ui.dismiss")}
          onPress={() => onDiscard(item)}
        />
        {item.kind === "comment" && (
          <AppButton
            compact
            variant="tonal"
            label={t("comments.copy")}
            onPress={() => void copyCommentText(item)}
          />
        )}
        {item.kind === "upload" && item.errorCode !== "missing_file" && (
          <SaveCopyButton media={item.media} />
        )}
      </ButtonRow>
      {canRetryItem(item) && (
        <AppButton compact label={t("common.retry")} onPress={() => retryQueueItem(item)} />
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: spacing.gap },
  text: { flex: 1 },
});
