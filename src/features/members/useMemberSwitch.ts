import type { MemberRead, MemberUpdate } from "@/shared/api/schema.generated";
import { useIsOnline } from "@/shared/api/useIsOnline";

import { useUpdateMemberMutation } from "./api/memberMutations";

export interface MemberSwitchProps {
  checked: boolean;
  disabled: boolean;
  onChange: (checked: boolean) => void;
}

/** The switch moves at once, and moves back if the server refuses the change. */
export function useMemberSwitch(member: MemberRead, field: keyof MemberUpdate): MemberSwitchProps {
  const isOnline = useIsOnline();
  const updateMutation = useUpdateMemberMutation(member.id);
  const pendingUpdate = updateMutation.isPending ? updateMutation.variables : {};

  return {
    checked: pendingUpdate[field] ?? member[field],
    disabled: !isOnline,
    onChange: (checked) => updateMutation.mutate({ [field]: checked }),
  };
}
