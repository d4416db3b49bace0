import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { colors } from "@/shared/theme";
import { AppIcon } from "@/shared/ui";

import { useAttachmentFile } from "../api/useAttachmentFile";

interface ThumbnailImageProps {
  attachmentId: string;
}

/** A decorative thumbnail that fills its parent. An icon shows until the image has loaded. */
export function ThumbnailImage({ attachmentId }: ThumbnailImageProps): ReactElement {
  const source = useAttachmentFile(attachmentId, "thumbnail");
  const isOnline = useIsOnline();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const shouldRetry = isOnline && failedUri === source.uri;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <AppIcon name="image" color={colors.inactive} />
      <Image
        // A changed key loads a failed image again, once per reconnection.
        key={shouldRetry ? "retry" : "initial"}
        source={source}
        recyclingKey={attachmentId}
        cachePolicy="memory-disk"
        accessibilityLabel=""
        onError={() => setFailedUri(source.uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { alignItems: "center", justifyContent: "center", backgroundColor: colors.skeleton },
});
