import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMembersQuery } from "@/features/members/api/memberQueries";
import { useRootNavigation } from "@/shared/navigation/routes";
import { CardSkeleton, EmptyState } from "@/shared/ui";

interface FirstJobPromptProps {
  projectId: string;
}

/** Leads the provider to inviting first while the project has no membership, then to posting. */
export function FirstJobPrompt({ projectId }: FirstJobPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: memberships = [], isLoading } = useMembersQuery(projectId);
  if (isLoading) return <CardSkeleton cardCount={1} />;

  const hasMemberships = memberships.length > 0;
  const inviteAction = {
    icon: "person-add",
    label: t("jobs.feed.inviteCustomer"),
    onPress: () => navigation.navigate("Members", { projectId }),
  } as const;
  const postAction = {
    icon: "add",
    label: t("jobs.feed.postFirstJob"),
    onPress: () => navigation.navigate("JobEditor", { projectId }),
  } as const;

  return (
    <EmptyState
      icon="handyman"
      title={t("jobs.feed.emptyTitle")}
      message={t(hasMemberships ? "jobs.feed.emptyWithMembers" : "jobs.feed.emptyWithoutMembers")}
      action={hasMemberships ? postAction : inviteAction}
      secondaryAction={hasMemberships ? undefined : postAction}
    />
  );
}
