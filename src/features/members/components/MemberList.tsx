import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MemberRead } from "@/shared/api/schema.generated";
import { useIsOnline } from "@/shared/api/useIsOnline";
import { AppText, CardList, EmptyState, SectionHeader } from "@/shared/ui";

import { getMemberDisplayStatus } from "../memberDisplay";
import { MemberRow } from "./MemberRow";

interface MemberListProps {
  members: MemberRead[];
}

export function MemberList({ members }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasDisabledMember = members.some((member) => getMemberDisplayStatus(member) === "disabled");

  if (members.length === 0) {
    return (
      <EmptyState
        icon="group-add"
        title={t("members.emptyTitle")}
        message={t("members.emptyMessage")}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t("members.memberCount", { count: members.length })}
        action={
          <AppText variant="label" color="onSurfaceVariant">
            {t("members.notifications")}
          </AppText>
        }
      />
      <CardList>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </CardList>
      {!isOnline && (
        <AppText variant="caption" align="center">
          {t("members.connectionRequired")}
        </AppText>
      )}
      {hasDisabledMember && (
        <AppText variant="caption" align="center">
          {t("members.disabledExplanation")}
        </AppText>
      )}
    </>
  );
}
