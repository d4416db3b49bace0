import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MemberRead } from "@/shared/api/schema.generated";
import {
  AppButton,
  BottomSheet,
  CardList,
  ConnectionHint,
  SwitchRow,
  useIsCompactLayout,
} from "@/shared/ui";

import { getMemberName, getRemovalTextKey } from "../memberDisplay";
import { type MemberSwitchProps, useMemberSwitch } from "../useMemberSwitch";
import { MemberAvatar } from "./MemberAvatar";

interface MemberSheetProps {
  member: MemberRead;
  visible: boolean;
  /** Shared with the switch in the member's row. */
  notificationsSwitch: MemberSwitchProps;
  isResending: boolean;
  onResendInvite: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MemberSheet({
  member,
  notificationsSwitch,
  isResending,
  onResendInvite,
  onRemove,
  ...sheetProps
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  const approvalSwitch = useMemberSwitch(member, "canApprove");

  return (
    <BottomSheet
      {...sheetProps}
      title={getMemberName(member)}
      subtitle={member.user ? member.email : undefined}
      leading={!isCompactLayout && <MemberAvatar member={member} />}
    >
      <CardList>
        <SwitchRow
          {...notificationsSwitch}
          title={t("members.notifications")}
          subtitle={t("members.notificationsDescription")}
        />
        <SwitchRow
          {...approvalSwitch}
          title={t("members.canApprove")}
          subtitle={t("members.canApproveDescription")}
        />
      </CardList>
      {member.status === "invited" && (
        <AppButton
          requiresConnection
          variant="tonal"
          label={t("members.invite.resend")}
          loading={isResending}
          onPress={onResendInvite}
        />
      )}
      <AppButton
        requiresConnection
        variant="danger"
        label={t(`${getRemovalTextKey(member)}.action`)}
        onPress={onRemove}
      />
      <ConnectionHint />
    </BottomSheet>
  );
}
