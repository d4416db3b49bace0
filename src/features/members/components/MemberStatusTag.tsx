import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "@/shared/theme";
import { type IconName, Tag } from "@/shared/ui";

import type { MemberDisplayStatus } from "../memberDisplay";

interface MemberStatusTagProps {
  status: MemberDisplayStatus;
}

const TAG_PROPS: Record<MemberDisplayStatus, { tone: Tone; icon?: IconName }> = {
  active: { tone: "success" },
  disabled: { tone: "neutral", icon: "notifications-off" },
  invited: { tone: "warning" },
  inviteFailed: { tone: "error" },
};

export function MemberStatusTag({ status }: MemberStatusTagProps): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`members.status.${status}`)} {...TAG_PROPS[status]} />;
}
