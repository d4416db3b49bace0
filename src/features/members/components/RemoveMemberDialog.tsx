import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MemberRead } from "@/shared/api/schema.generated";
import { ConfirmDialog } from "@/shared/ui";

import { useRemoveMemberMutation } from "../api/memberMutations";
import { getMemberName, getRemovalTextKey } from "../memberDisplay";

interface RemoveMemberDialogProps {
  member: MemberRead;
  visible: boolean;
  onCancel: () => void;
}

export function RemoveMemberDialog({
  member,
  ...dialogProps
}: RemoveMemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const removeMutation = useRemoveMemberMutation(member);
  const textKey = getRemovalTextKey(member);

  return (
    <ConfirmDialog
      {...dialogProps}
      destructive
      requiresConnection
      icon="person-remove"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { name: getMemberName(member) })}
      confirmLabel={t(`${textKey}.confirm`)}
      loading={removeMutation.isPending}
      onConfirm={() => removeMutation.mutate()}
    />
  );
}
