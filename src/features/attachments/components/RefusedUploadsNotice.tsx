import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getRefusalReason } from "@/shared/offline/getRefusalReason";
import { retryQueueItem } from "@/shared/offline/queueActions";
import { canRetryItem, type QueuedUpload } from "@/shared/offline/queueItems";
import { radii, spacing, tones } from "@/shared/theme";
import { AppText, TextButton } from "@/shared/ui";

interface RefusedUploadsNoticeProps {
  uploads: readonly QueuedUpload[];
}

export function RefusedUploadsNotice({ uploads }: RefusedUploadsNoticeProps): ReactElement {
  const { t } = useTranslation();
  const reasons = [...new Set(uploads.map(getRefusalReason))];
  const retryableUploads = uploads.filter(canRetryItem);

  return (
    <View style={styles.notice}>
      <View style={styles.text}>
        <AppText variant="captionStrong" tone="error">
          {t("attachments.uploads.failed", { count: uploads.length })}
        </AppText>
        <AppText role="alert" variant="caption" tone="error">
          {reasons.join(" ")}
        </AppText>
      </View>
      {retryableUploads.length > 0 && (
        <TextButton
          label={t("common.retry")}
          aria-label={t("attachments.uploads.retry")}
          color="error"
          onPress={() => retryableUploads.forEach(retryQueueItem)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.box,
    backgroundColor: tones.error.fill,
  },
  text: { flex: 1 },
});
