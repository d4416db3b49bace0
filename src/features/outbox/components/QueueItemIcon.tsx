import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PickedMediaPreview } from "@/features/attachments/components/PickedMediaPreview";
import { getMediaKind } from "@/features/attachments/mediaRules";
import type { VisibleQueueItem } from "@/shared/offline/queueItems";
import { colors, radii, sizes } from "@/shared/theme";
import { TonalIcon } from "@/shared/ui";

interface QueueItemIconProps {
  item: VisibleQueueItem;
}

const ICON_BY_KIND = {
  comment: { icon: "chat-bubble-outline", tone: "info" },
  completion: { icon: "check", tone: "success" },
  like: { icon: "favorite-border", tone: "neutral" },
  upload: { icon: "videocam", tone: "neutral" },
} as const;

export function QueueItemIcon({ item }: QueueItemIconProps): ReactElement {
  if (item.kind === "upload" && getMediaKind(item.media) === "photo") {
    return (
      <View style={styles.photo}>
        <PickedMediaPreview media={item.media} />
      </View>
    );
  }
  const { icon, tone } = ICON_BY_KIND[item.kind];
  return <TonalIcon icon={icon} tone={item.errorCode ? "neutral" : tone} />;
}

const styles = StyleSheet.create({
  photo: {
    width: sizes.iconBox,
    height: sizes.iconBox,
    overflow: "hidden",
    borderRadius: radii.box,
    backgroundColor: colors.skeleton,
  },
});
