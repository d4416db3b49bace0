import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { MemberRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { ListRow, TagRow, TextButton, useIsCompactLayout } from "@/shared/ui";

import { getMemberDisplayStatus, getMemberName } from "../memberDisplay";
import { useResendInvite } from "../useResendInvite";
import { MemberAvatar } from "./MemberAvatar";
import { MemberMenu } from "./MemberMenu";
import { MemberNotificationsSwitch } from "./MemberNotificationsSwitch";
import { MemberStatusTag } from "./MemberStatusTag";

interface MemberRowProps {
  member: MemberRead;
}

// Lets a long email address wrap before its "@" instead of inside a word.
const ZERO_WIDTH_SPACE = "\u200b";

export function MemberRow({ member }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const { resendInvite, isResending } = useResendInvite(member.id);
  const status = getMemberDisplayStatus(member);

  return (
    <ListRow
      title={getMemberName(member).replace("@", `${ZERO_WIDTH_SPACE}@`)}
      titleLineCount={3}
      subtitle={member.user ? member.email : undefined}
      subtitleLineCount={1}
      leading={!isCompactLayout && <MemberAvatar member={member} />}
      trailing={
        <View style={styles.controls}>
          <MemberNotificationsSwitch member={member} />
          <MemberMenu member={member} loading={isResending} onResendInvite={resendInvite} />
        </View>
      }
    >
      <TagRow>
        <MemberStatusTag status={status} />
        {status === "inviteFailed" && (
          <TextButton
            inline
            requiresConnection
            label={t("common.retry")}
            aria-label={t("members.invite.retryFor", { email: member.email })}
            disabled={isResending}
            onPress={resendInvite}
          />
        )}
      </TagRow>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // The menu button's touch target takes the place of the row's padding.
  controls: { flexDirection: "row", alignItems: "center", marginRight: -spacing.page },
});
