import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { UserSummary } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";
import { colors, radii, spacing } from "@/shared/theme";
import { AppText, InitialsAvatar } from "@/shared/ui";

interface CommentBubbleProps {
  author: UserSummary;
  isAuthorProvider: boolean;
  body: string;
  /** The time or the delivery status, at the end of the author's line. */
  status: ReactNode;
  /** Content below the text. */
  children?: ReactNode;
}

export function CommentBubble({
  author,
  isAuthorProvider,
  body,
  status,
  children,
}: CommentBubbleProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <View style={styles.row}>
      <InitialsAvatar name={author.displayName} tone={isAuthorProvider ? "solid" : undefined} />
      <View style={styles.bubble}>
        <View style={styles.header}>
          <AppText variant="label" numberOfLines={1} style={styles.authorName}>
            {author.id === user.id ? t("common.you") : author.displayName}
          </AppText>
          {status}
        </View>
        <AppText selectable>{body}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap },
  bubble: {
    flex: 1,
    gap: 2,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.input,
    borderTopLeftRadius: spacing.tiny,
    backgroundColor: colors.background,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  authorName: { flex: 1 },
});
