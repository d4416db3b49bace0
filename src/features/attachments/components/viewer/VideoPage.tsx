import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { LoadFailure } from "./LoadFailure";
import { PagePlaceholder } from "./PagePlaceholder";
import { VideoPlayback } from "./VideoPlayback";

interface VideoPageProps {
  attachmentId: string;
  isCurrent: boolean;
}

export function VideoPage({ attachmentId, isCurrent }: VideoPageProps): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <>
      <PagePlaceholder attachmentId={attachmentId} />
      {isCurrent && !hasFailed && (
        <VideoPlayback attachmentId={attachmentId} onError={() => setHasFailed(true)} />
      )}
      {isCurrent && hasFailed && (
        <LoadFailure
          message={t("attachments.video.loadFailed")}
          onRetry={() => setHasFailed(false)}
        />
      )}
    </>
  );
}
