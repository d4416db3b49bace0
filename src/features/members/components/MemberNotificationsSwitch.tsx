import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MemberRead } from "@/shared/api/schema.generated";
import { useIsOnline } from "@/shared/api/useIsOnline";
import { AppSwitch } from "@/shared/ui";

import { useSetMemberNotificationsMutation } from "../api/memberMutations";
import { getMemberName } from "../memberDisplay";

interface MemberNotificationsSwitchProps {
  member: MemberRead;
}

/** Moves at once, and moves back if the server refuses the change. */
export function MemberNotificationsSwitch({
  member,
}: MemberNotificationsSwitchProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useSetMemberNotificationsMutation(member.id);

  return (
    <AppSwitch
      label={t("members.notificationsFor", { name: getMemberName(member) })}
      checked={mutation.isPending ? mutation.variables : member.notificationsEnabled}
      disabled={!isOnline}
      onChange={mutation.mutate}
    />
  );
}
