import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getRefusalReason } from "@/shared/offline/getRefusalReason";
import { retryQueueItem } from "@/shared/offline/queueActions";
import { canRetryItem, type QueuedComment } from "@/shared/offline/queueItems";
import { spacing } from "@/shared/theme";
import { AppText, TextButton } from "@/shared/ui";

import { copyCommentText } from "../copyCommentText";

interface RefusedCommentActionsProps {
  comment: QueuedComment;
  onDiscard: () => void;
}

/** The reason why a comment was refused, and what its author can do with the text. */
export function RefusedCommentActions({
  comment,
  onDiscard,
}: RefusedCommentActionsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <AppText variant="captionStrong" color="error">
        {getRefusalReason(comment)}
      </AppText>
      <View style={styles.actions}>
        {canRetryItem(comment) && (
          <TextButton label={t("common.retry")} onPress={() => retryQueueItem(comment)} />
        )}
        <TextButton label={t("comments.copy")} onPress={() => void copyCommentText(comment)} />
        <TextButton label={t("outbox.discard")} color="onSurfaceVariant" onPress={onDiscard} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.page,
    marginBottom: -spacing.small,
  },
});
