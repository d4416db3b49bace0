import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "@/shared/api/ApiError";
import { getErrorMessage } from "@/shared/api/getErrorMessage";
import { useIsOnline } from "@/shared/api/useIsOnline";
import { radii, spacing, tones } from "@/shared/theme";
import { AppText, TextButton } from "@/shared/ui";

import { useUploadActions } from "../api/useUploadActions";
import { MissingFileError, type Upload } from "../uploadStore";

interface UploadFailureNoticeProps {
  failedUploads: readonly Upload[];
}

function isRetryable({ error }: Upload): boolean {
  if (error instanceof MissingFileError) return false;
  return !hasErrorCode(error, "payload_too_large", "unsupported_media_type");
}

export function UploadFailureNotice({ failedUploads }: UploadFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { retryUpload } = useUploadActions();

  function getReason(upload: Upload): string {
    if (!isOnline && isRetryable(upload)) return t("ui.connectionRequired");
    if (upload.error instanceof MissingFileError) return t("attachments.refusals.missingFile");
    if (hasErrorCode(upload.error, "unsupported_media_type")) {
      return t("attachments.refusals.unsupportedFormat");
    }
    return getErrorMessage(upload.error);
  }

  const reasons = [...new Set(failedUploads.map(getReason))];
  const retryableUploads = failedUploads.filter(isRetryable);

  return (
    <View style={styles.notice}>
      <View style={styles.text}>
        <AppText variant="captionStrong" tone="error">
          {t("attachments.uploads.failed", { count: failedUploads.length })}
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
          requiresConnection
          onPress={() => retryableUploads.forEach(retryUpload)}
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
