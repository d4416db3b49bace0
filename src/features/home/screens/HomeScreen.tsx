import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useTotalsQuery } from "@/features/jobs/api/useTotalsQuery";
import { useStartOfToday } from "@/features/jobs/useStartOfToday";
import { UnsentItemsBanner } from "@/features/outbox/components/UnsentItemsBanner";
import { useProjectsQuery } from "@/features/projects/api/projectQueries";
import { CreateProjectSheet } from "@/features/projects/components/CreateProjectSheet";
import { hasRole, useActiveRole } from "@/features/projects/useActiveRole";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { useCurrentUser } from "@/shared/session/useSession";
import { HeaderCard, IconButton, QueryFallback, Screen } from "@/shared/ui";

import { CustomerHome } from "../components/CustomerHome";
import { ProviderHome } from "../components/ProviderHome";
import { TotalsSkeleton } from "../components/TotalsSkeleton";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();
  // The name can be a firm's, so no part of it is taken for a first name.
  const { displayName } = useCurrentUser();
  const startOfToday = useStartOfToday();
  const role = useActiveRole();
  const projectsQuery = useProjectsQuery();
  const totalsQuery = useTotalsQuery();
  const [isCreatingProject, setIsCreatingProject] = useState(false);

  const hasProjects = Boolean(projectsQuery.data?.length);
  const header = (
    <HeaderCard
      leading="logo"
      title={t("home.greeting", { name: displayName })}
      subtitle={formatWeekday(startOfToday)}
      actions={
        hasProjects && (
          <IconButton
            icon="search"
            label={t("projects.search.label")}
            onPress={() => navigation.navigate("JobList", { kind: "search" })}
          />
        )
      }
    />
  );

  if (!projectsQuery.data) {
    return (
      <Screen header={header} banner={<UnsentItemsBanner />}>
        <QueryFallback query={projectsQuery} skeleton={<TotalsSkeleton />} />
      </Screen>
    );
  }

  const homeProps = {
    projects: projectsQuery.data.filter((project) => project.role === role),
    onCreateProject: () => setIsCreatingProject(true),
    onRefresh: () => queryClient.refetchQueries({ type: "active" }),
  };
  const { dataUpdatedAt } = role === "provider" ? totalsQuery : projectsQuery;

  return (
    <Screen
      body="plain"
      header={header}
      banner={<UnsentItemsBanner lastUpdatedAt={dataUpdatedAt} />}
    >
      {role === "provider" ? (
        <ProviderHome {...homeProps} />
      ) : (
        <CustomerHome {...homeProps} hasOwnProjects={hasRole(projectsQuery.data, "provider")} />
      )}
      <CreateProjectSheet visible={isCreatingProject} onClose={() => setIsCreatingProject(false)} />
    </Screen>
  );
}
