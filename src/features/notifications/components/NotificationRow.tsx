import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { NotificationRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { colors, radii } from "@/shared/theme";
import { ListRow } from "@/shared/ui";

import { formatPreview } from "../formatPreview";
import { NotificationIcon } from "./NotificationIcon";

interface NotificationRowProps {
  notification: NotificationRead;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const isUnread = notification.readAt === null;
  const subtitle = `${formatPreview(notification)} · ${formatTimeAgo(notification.createdAt)}`;
  const label = `${notification.title}, ${subtitle}`;

  return (
    <ListRow
      title={notification.title}
      titleVariant={isUnread ? "bodyStrong" : "body"}
      titleColor={isUnread ? "onSurface" : "bodyText"}
      titleLineCount={4}
      subtitle={subtitle}
      leading={<NotificationIcon kind={notification.kind} />}
      trailing={isUnread && <View style={styles.unreadDot} />}
      aria-label={isUnread ? `${t("notifications.unread")}: ${label}` : label}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.primary },
});
