import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { MemberRead } from "@/shared/api/schema.generated";
import { ActionSheet, ConfirmDialog, IconButton, type SheetAction, showToast } from "@/shared/ui";

import { useRemoveMemberMutation } from "../api/memberMutations";
import { getMemberName } from "../memberDisplay";

interface MemberMenuProps {
  member: MemberRead;
  /** Replaces the menu button with a spinner. */
  loading: boolean;
  onResendInvite: () => void;
}

export function MemberMenu({ member, loading, onResendInvite }: MemberMenuProps): ReactElement {
  const { t } = useTranslation();
  const [openOverlay, setOpenOverlay] = useState<"menu" | "confirmation" | null>(null);
  const removeMutation = useRemoveMemberMutation(member);
  const name = getMemberName(member);
  const isInvited = member.status === "invited";
  const removalKey = isInvited ? "members.withdraw" : "members.remove";

  const resendAction: SheetAction = {
    label: t("members.invite.resend"),
    icon: "forward-to-inbox",
    requiresConnection: true,
    onPress: onResendInvite,
  };
  const removeAction: SheetAction = {
    label: t(`${removalKey}.action`),
    icon: "person-remove",
    destructive: true,
    requiresConnection: true,
    onPress: () => setOpenOverlay("confirmation"),
  };

  function removeMember(): void {
    removeMutation.mutate(undefined, {
      onSuccess: () => showToast({ message: t(`${removalKey}.done`) }),
    });
  }

  return (
    <>
      <IconButton
        icon="more-vert"
        color="onSurfaceVariant"
        label={t("members.optionsFor", { name })}
        loading={loading}
        onPress={() => setOpenOverlay("menu")}
      />
      <ActionSheet
        visible={openOverlay === "menu"}
        title={name}
        subtitle={member.user ? member.email : undefined}
        actions={isInvited ? [resendAction, removeAction] : [removeAction]}
        onClose={() => setOpenOverlay(null)}
      />
      <ConfirmDialog
        visible={openOverlay === "confirmation"}
        destructive
        requiresConnection
        icon="person-remove"
        title={t(`${removalKey}.title`)}
        message={t(`${removalKey}.message`, { name })}
        confirmLabel={t(`${removalKey}.confirm`)}
        loading={removeMutation.isPending}
        onConfirm={removeMember}
        onCancel={() => setOpenOverlay(null)}
      />
    </>
  );
}
