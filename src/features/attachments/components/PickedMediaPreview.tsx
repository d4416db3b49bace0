import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PickedMedia } from "@/shared/services/media";
import { useServices } from "@/shared/services/useServices";
import { colors, COMPACT_MAX_FONT_SCALE } from "@/shared/theme";
import { AppIcon, AppText } from "@/shared/ui";

import { getMediaKind, toMegabytes } from "../mediaRules";

interface PickedMediaPreviewProps {
  media: PickedMedia;
}

/** Fills its parent. A video shows its size, as it has no thumbnail before the upload. */
export function PickedMediaPreview({ media }: PickedMediaPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { userFileStore } = useServices();

  if (getMediaKind(media) === "photo") {
    return (
      <Image
        source={userFileStore.getUri(media.fileName)}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.video]}>
      <AppIcon name="videocam" size={20} color={colors.inverseOnSurface} />
      <AppText
        variant="tag"
        color="inverseOnSurface"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t("attachments.size", { megabytes: toMegabytes(media.sizeBytes) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  video: { alignItems: "center", justifyContent: "center", backgroundColor: colors.bodyText },
});
