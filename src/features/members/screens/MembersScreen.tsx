import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProjectQuery } from "@/features/projects/api/projectQueries";
import type { RootScreenProps } from "@/shared/navigation/routes";
import { HeaderCard, QueryFallback, Screen } from "@/shared/ui";

import { useMembersQuery } from "../api/memberQueries";
import { InviteCard } from "../components/InviteCard";
import { MemberList } from "../components/MemberList";
import { MembersSkeleton } from "../components/MembersSkeleton";

export function MembersScreen({ route }: RootScreenProps<"Members">): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { data: project } = useProjectQuery(projectId);
  const membersQuery = useMembersQuery(projectId);
  const header = <HeaderCard title={t("members.title")} subtitle={project?.name} />;

  if (!membersQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={membersQuery} skeleton={<MembersSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      lastUpdatedAt={membersQuery.dataUpdatedAt}
      onRefresh={membersQuery.refetch}
    >
      <InviteCard projectId={projectId} members={membersQuery.data} />
      <MemberList members={membersQuery.data} />
    </Screen>
  );
}
