import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/shared/theme";

import { ThumbnailImage } from "./ThumbnailImage";

interface AttachmentThumbnailProps {
  attachmentId: string;
  size: number;
}

export function AttachmentThumbnail({
  attachmentId,
  size,
}: AttachmentThumbnailProps): ReactElement {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <ThumbnailImage attachmentId={attachmentId} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.box },
});
