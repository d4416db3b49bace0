import type { ReactElement } from "react";

import type { MemberRead } from "@/shared/api/schema.generated";
import { sizes } from "@/shared/theme";
import { InitialsAvatar, TonalIcon } from "@/shared/ui";

import { getMemberDisplayStatus, getMemberName } from "../memberDisplay";

interface MemberAvatarProps {
  member: MemberRead;
}

export function MemberAvatar({ member }: MemberAvatarProps): ReactElement {
  const status = getMemberDisplayStatus(member);

  if (status === "inviteFailed") {
    return <TonalIcon icon="error-outline" tone="error" shape="circle" size={sizes.avatar} />;
  }
  if (status === "invited") {
    return <TonalIcon icon="mail-outline" tone="neutral" shape="circle" size={sizes.avatar} />;
  }
  return <InitialsAvatar name={getMemberName(member)} />;
}
