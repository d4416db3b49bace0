import { setStringAsync } from "expo-clipboard";
import type { TFunction } from "i18next";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ApiErrorCode } from "@/shared/api/ApiError";
import {
  discardFailedComment,
  type FailedComment,
  requeueFailedComment,
} from "@/shared/offline/queueStore";
import { spacing } from "@/shared/theme";
import { AppText, showToast, TextButton } from "@/shared/ui";

import { DiscardCommentDialog } from "./DiscardCommentDialog";

interface FailedCommentActionsProps {
  comment: FailedComment;
}

function getFailureReason(t: TFunction, errorCode: ApiErrorCode): string {
  if (errorCode === "not_found") return t("comments.failed.jobDeleted");
  if (errorCode === "membership_removed") return t("comments.failed.membershipRemoved");
  return t("comments.failed.refused");
}

/** The reason why a comment was refused, and what its author can do with the text. */
export function FailedCommentActions({ comment }: FailedCommentActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const canRetry = comment.errorCode !== "not_found";

  async function copyText(): Promise<void> {
    await setStringAsync(comment.body);
    showToast({ message: t("comments.failed.copied") });
  }

  return (
    <View>
      <AppText variant="captionStrong" color="error">
        {getFailureReason(t, comment.errorCode)}
      </AppText>
      <View style={styles.actions}>
        {canRetry && (
          <TextButton label={t("common.retry")} onPress={() => requeueFailedComment(comment)} />
        )}
        <TextButton label={t("comments.failed.copy")} onPress={() => void copyText()} />
        <TextButton
          label={t("comments.discard.action")}
          color="onSurfaceVariant"
          onPress={() => setIsDiscardDialogOpen(true)}
        />
      </View>
      {isDiscardDialogOpen && (
        <DiscardCommentDialog
          body={comment.body}
          onConfirm={() => discardFailedComment(comment.id)}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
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
