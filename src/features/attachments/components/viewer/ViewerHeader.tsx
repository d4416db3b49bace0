import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AttachmentRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { colors, COMPACT_MAX_FONT_SCALE, spacing } from "@/shared/theme";
import { AppText, IconButton } from "@/shared/ui";

import { getMediaKind } from "../../mediaRules";

export const VIEWER_HEADER_HEIGHT = 80;

interface ViewerHeaderProps {
  title: string;
  attachment: AttachmentRead;
  canDelete: boolean;
  canReport: boolean;
  onDelete: () => void;
  onReport: () => void;
  onClose: () => void;
}

export function ViewerHeader({
  title,
  attachment,
  canDelete,
  canReport,
  onDelete,
  onReport,
  onClose,
}: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();

  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label={t("ui.close")}
        color="inverseOnSurface"
        onPress={onClose}
        style={styles.button}
      />
      <View aria-live="polite" style={styles.titles}>
        <AppText
          variant="heading"
          color="inverseOnSurface"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="captionStrong"
          color="inverseOnSurface"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {attachment.uploader.displayName}
        </AppText>
        <AppText
          numberOfLines={1}
          variant="caption"
          color="inactive"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatDate(attachment.createdAt)} · {formatTime(attachment.createdAt)}
        </AppText>
      </View>
      {canReport && (
        <IconButton
          icon="outlined-flag"
          label={t(`attachments.report.titles.${getMediaKind(attachment)}`)}
          color="inverseOnSurface"
          onPress={onReport}
          style={styles.button}
        />
      )}
      {canDelete && (
        <IconButton
          icon="delete-outline"
          label={t(`attachments.${getMediaKind(attachment)}.delete`)}
          color="inverseOnSurface"
          onPress={onDelete}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: VIEWER_HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.page,
  },
  button: { backgroundColor: colors.bodyText },
  titles: { flex: 1, marginLeft: spacing.tiny },
});
