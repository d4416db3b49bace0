import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { NotificationRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { colors, radii } from "@/shared/theme";
import { AppText, ListRow } from "@/shared/ui";
import { joinCaptionParts } from "@/shared/utils/text";

import { formatPreview } from "../formatPreview";
import { NotificationIcon } from "./NotificationIcon";

interface NotificationRowProps {
  notification: NotificationRead;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatTimeAgo } = useFormatters();
  const { quote, role, owner, projectName, createdAt } = notification;
  const isUnread = notification.readAt === null;
  const isCustomer = role === "customer";
  // A customer answers for the total with VAT, and the provider works with net amounts.
  const amount = (isCustomer ? notification.grossAmount : null) ?? notification.amount;
  const title = joinCaptionParts([notification.title, amount && formatAmount(amount)]);
  const source = joinCaptionParts([
    isCustomer && !title.includes(owner.displayName) && owner.displayName,
    projectName,
    formatTimeAgo(createdAt),
  ]);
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
      {preview ? (
        <AppText variant="caption" numberOfLines={2}>
          {source}
        </AppText>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.primary },
});
