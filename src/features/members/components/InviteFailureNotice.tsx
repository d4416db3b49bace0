import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { MemberRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { InlineNotice, TextButton } from "@/shared/ui";

import { getInviteResultMessage } from "../inviteMessages";

interface InviteFailureNoticeProps {
  member: MemberRead;
  isResending: boolean;
  onRetry: () => void;
}

export function InviteFailureNotice({
  member,
  isResending,
  onRetry,
}: InviteFailureNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.notice}>
      <InlineNotice
        message={getInviteResultMessage(member)}
        action={
          <TextButton
            inline
            requiresConnection
            label={t("common.retry")}
            aria-label={t("members.invite.retryFor", { email: member.email })}
            loading={isResending}
            onPress={onRetry}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
});
