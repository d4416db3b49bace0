import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { AttachmentRead } from "@/shared/api/schema.generated";
import { colors, COMPACT_MAX_FONT_SCALE } from "@/shared/theme";
import { AppText } from "@/shared/ui";

import { getMediaKind } from "../mediaRules";
import { PlayBadge } from "./PlayBadge";
import { ThumbnailImage } from "./ThumbnailImage";

interface ThumbnailButtonProps {
  attachment: AttachmentRead;
  index: number;
  totalCount: number;
  /** The number of further attachments that have no thumbnail of their own. */
  hiddenCount?: number;
  /** Set it on every thumbnail of a row to make them tabs. */
  selected?: boolean;
  playIconSize?: number;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function ThumbnailButton({
  attachment,
  index,
  totalCount,
  hiddenCount = 0,
  selected,
  playIconSize,
  onPress,
  style,
}: ThumbnailButtonProps): ReactElement {
  const { t } = useTranslation();
  const kind = getMediaKind(attachment);

  return (
    // The image would cover the ripple of `Touchable`, so the press feedback is opacity.
    <Pressable
      role={selected === undefined ? "button" : "tab"}
      aria-selected={selected}
      aria-label={t(`attachments.${kind}.label`, { position: index + 1, total: totalCount })}
      onPress={onPress}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
    >
      <ThumbnailImage attachmentId={attachment.id} />
      {kind === "video" && hiddenCount === 0 && <PlayBadge iconSize={playIconSize} />}
      {hiddenCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <AppText
            variant="figure"
            color="inverseOnSurface"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t("attachments.hiddenCount", { count: hiddenCount })}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  pressed: { opacity: 0.75 },
  overlay: { alignItems: "center", justifyContent: "center", backgroundColor: colors.scrim },
});
