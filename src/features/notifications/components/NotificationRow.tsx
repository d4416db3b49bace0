import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { NotificationRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { colors, radii } from "@/shared/theme";
import { AppText, ListRow } from "@/shared/ui";

import { formatPreview } from "../formatPreview";
import { NotificationIcon } from "./NotificationIcon";

interface NotificationRowProps {
  notification: NotificationRead;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatTimeAgo } = useFormatters();
  const { quote, amount, role, owner, projectName, createdAt } = notification;
  const isUnread = notification.readAt === null;
  const title = [notification.title, amount && formatAmount(amount)].filter(Boolean).join(" · ");
  const providerName = role === "customer" && owner.displayName;
  const source = [providerName, projectName, formatTimeAgo(createdAt)].filter(Boolean).join(" · ");
  const preview = quote ? formatPreview(notification) : null;
  const label = [title, preview, source].filter(Boolean).join(", ");

  return (
    <ListRow
      title={title}
      titleVariant={isUnread ? "bodyStrong" : "body"}
      titleColor={isUnread ? "onSurface" : "bodyText"}
      titleLineCount={4}
      subtitle={preview ?? source}
      leading={<NotificationIcon kind={notification.kind} />}
      trailing={isUnread && <View style={styles.unreadDot} />}
      aria-label={isUnread ? `${t("notifications.unread")}: ${label}` : label}
      onPress={onPress}
    >
      {preview ? <AppText variant="caption">{source}</AppText> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.primary },
});
