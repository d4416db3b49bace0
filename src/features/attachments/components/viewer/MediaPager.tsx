import { type ReactElement, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type NativeScrollEvent, StyleSheet, View } from "react-native";

import type { AttachmentRead } from "@/shared/api/schema.generated";

import { PhotoPage } from "./PhotoPage";
import { VideoPage } from "./VideoPage";
import type { Size } from "./zoomMath";
import { getMediaKind } from "../../mediaRules";

interface MediaPagerProps {
  ref: Ref<FlatList<AttachmentRead>>;
  attachments: readonly AttachmentRead[];
  initialIndex: number;
  currentIndex: number;
  pageSize: Size;
  onIndexChange: (index: number) => void;
}

/** Only the current page loads its full photo or video; the others show their thumbnails. */
export function MediaPager({
  ref,
  attachments,
  initialIndex,
  currentIndex,
  pageSize,
  onIndexChange,
}: MediaPagerProps): ReactElement {
  const { t } = useTranslation();
  const [zoomedAttachmentId, setZoomedAttachmentId] = useState<string | null>(null);
  const isZoomed = attachments[currentIndex]?.id === zoomedAttachmentId;

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    setZoomedAttachmentId(null);
    onIndexChange(Math.max(0, Math.round(contentOffset.x / pageSize.width)));
  }

  function renderPage(attachment: AttachmentRead, index: number): ReactElement {
    const isCurrent = index === currentIndex;
    if (getMediaKind(attachment) === "video") {
      return <VideoPage attachmentId={attachment.id} isCurrent={isCurrent} />;
    }
    return (
      <PhotoPage
        attachmentId={attachment.id}
        label={t("attachments.photo.label", { position: index + 1, total: attachments.length })}
        viewport={pageSize}
        isCurrent={isCurrent}
        isZoomed={isCurrent && isZoomed}
        onZoomChange={(isNowZoomed) => setZoomedAttachmentId(isNowZoomed ? attachment.id : null)}
      />
    );
  }

  return (
    <FlatList
      ref={ref}
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      data={attachments}
      initialScrollIndex={Math.min(initialIndex, attachments.length - 1)}
      getItemLayout={(_data, index) => ({
        index,
        length: pageSize.width,
        offset: index * pageSize.width,
      })}
      renderItem={({ item, index }) => <View style={pageSize}>{renderPage(item, index)}</View>}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      style={[styles.pager, pageSize]}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0, flexShrink: 0 },
});
