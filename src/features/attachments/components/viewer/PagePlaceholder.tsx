import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAttachmentFile } from "../../api/useAttachmentFile";

interface PagePlaceholderProps {
  attachmentId: string;
}

/** The thumbnail, which a viewer page draws behind its full photo or video. */
export function PagePlaceholder({ attachmentId }: PagePlaceholderProps): ReactElement {
  const thumbnail = useAttachmentFile(attachmentId, "thumbnail");

  return (
    <Image
      source={thumbnail}
      contentFit="contain"
      cachePolicy="memory-disk"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
