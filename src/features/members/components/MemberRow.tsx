import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { MemberRead } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import { AppIcon, AppSwitch, ListRow, Tag, TagRow, useIsCompactLayout } from "@/shared/ui";

import { useMemberSwitch } from "../useMemberSwitch";
import { InviteFailureNotice } from "./InviteFailureNotice";
import { MemberSheet } from "./MemberSheet";
import { getMemberDisplayStatus, getMemberName } from "../memberDisplay";
import { useResendInvite } from "../useResendInvite";
import { MemberAvatar } from "./MemberAvatar";
import { MemberStatusTag } from "./MemberStatusTag";
import { RemoveMemberDialog } from "./RemoveMemberDialog";

interface MemberRowProps {
  member: MemberRead;
}

// Lets a long email address wrap before its "@" instead of inside a word.
const ZERO_WIDTH_SPACE = "\u200b";

export function MemberRow({ member }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const { resendInvite, isResending } = useResendInvite(member.id);
  const notificationsSwitch = useMemberSwitch(member, "notificationsEnabled");
  const [overlay, setOverlay] = useState<"sheet" | "removal" | null>(null);
  const status = getMemberDisplayStatus(member);
  const name = getMemberName(member);
  const labelParts = [t("members.optionsFor", { name }), t(`members.status.${status}`)];
  if (!member.canApprove) labelParts.push(t("members.cannotApprove"));

  return (
    <>
      <View style={styles.row}>
        <ListRow
          title={name.replace("@", `${ZERO_WIDTH_SPACE}@`)}
          titleLineCount={3}
          subtitle={member.user ? member.email : undefined}
          subtitleLineCount={1}
          leading={!isCompactLayout && <MemberAvatar member={member} />}
          trailing={<AppIcon name="more-vert" />}
          aria-label={labelParts.join(", ")}
          onPress={() => setOverlay("sheet")}
          style={styles.summary}
        >
          <TagRow>
            <MemberStatusTag status={status} />
            {!member.canApprove && <Tag label={t("members.cannotApprove")} />}
          </TagRow>
        </ListRow>
        <AppSwitch {...notificationsSwitch} label={t("members.notificationsFor", { name })} />
      </View>
      {status === "inviteFailed" && (
        <InviteFailureNotice member={member} isResending={isResending} onRetry={resendInvite} />
      )}
      <MemberSheet
        member={member}
        visible={overlay === "sheet"}
        notificationsSwitch={notificationsSwitch}
        isResending={isResending}
        onResendInvite={resendInvite}
        onRemove={() => setOverlay("removal")}
        onClose={() => setOverlay(null)}
      />
      <RemoveMemberDialog
        member={member}
        visible={overlay === "removal"}
        onCancel={() => setOverlay(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.page },
  summary: { flex: 1, paddingRight: spacing.tiny },
});
