import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LoadFailure } from "./LoadFailure";
import { PagePlaceholder } from "./PagePlaceholder";
import { PageSpinner } from "./PageSpinner";
import { ZoomableView, type ZoomProps } from "./ZoomableView";
import { getContainedSize, type Size } from "./zoomMath";
import { useAttachmentFile } from "../../api/useAttachmentFile";

interface PhotoPageProps extends ZoomProps {
  attachmentId: string;
  label: string;
  isCurrent: boolean;
}

export function PhotoPage({
  attachmentId,
  label,
  isCurrent,
  ...zoomProps
}: PhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const source = useAttachmentFile(attachmentId, "content");
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const [loadedBytes, setLoadedBytes] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const { viewport } = zoomProps;
  const isPhotoVisible = isCurrent && !hasFailed && imageSize !== null;

  return (
    <>
      <ZoomableView {...zoomProps} contentSize={getContainedSize(imageSize ?? viewport, viewport)}>
        {/* The cropped thumbnail of a long picture would show around the picture itself. */}
        {!isPhotoVisible && <PagePlaceholder attachmentId={attachmentId} />}
        {isCurrent && !hasFailed && !imageSize && (
          <PageSpinner loadedBytes={loadedBytes} onTimeout={() => setHasFailed(true)} />
        )}
        {isCurrent && !hasFailed && (
          <Image
            accessible
            accessibilityLabel={label}
            source={source}
            contentFit="contain"
            // Zooming needs the full resolution.
            allowDownscaling={false}
            onProgress={({ loaded }) => setLoadedBytes(loaded)}
            onLoad={(event) => setImageSize(event.source)}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </ZoomableView>
      {isCurrent && hasFailed && (
        <LoadFailure
          message={t("attachments.photo.loadFailed")}
          onRetry={() => setHasFailed(false)}
        />
      )}
    </>
  );
}
