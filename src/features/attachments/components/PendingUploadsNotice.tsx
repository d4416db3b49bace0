import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { retryQueueItem } from "@/shared/offline/queueActions";
import type { QueuedUpload } from "@/shared/offline/queueItems";
import { useUploadAttemptStore } from "@/shared/offline/uploadAttemptStore";
import { InlineNotice, TextButton } from "@/shared/ui";

interface PendingUploadsNoticeProps {
  uploads: readonly QueuedUpload[];
}

export function PendingUploadsNotice({ uploads }: PendingUploadsNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasAttemptFailed = useUploadAttemptStore(
    ({ hasFailed, itemId }) => hasFailed && uploads.some(({ id }) => id === itemId),
  );
  const count = uploads.length;

  if (!isOnline) {
    const message = t("attachments.uploads.offline", { count });
    return <InlineNotice tone="warning" icon="schedule" message={message} />;
  }
  if (hasAttemptFailed) {
    return (
      <InlineNotice
        tone="warning"
        icon="schedule"
        message={t("attachments.uploads.interrupted")}
        action={
          <TextButton
            inline
            label={t("common.retry")}
            aria-label={t("attachments.uploads.retry")}
            onPress={() => uploads.forEach(retryQueueItem)}
          />
        }
      />
    );
  }
  return <InlineNotice icon="cloud-upload" message={t("attachments.uploads.running", { count })} />;
}
