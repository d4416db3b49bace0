import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/shared/navigation/routes";
import {
  AppButton,
  EmptyState,
  FooterBar,
  HeaderCard,
  ListSkeleton,
  QueryFallback,
  Screen,
} from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";

import { useEligibleProjectsQuery } from "../api/billingQueries";
import { buildProjectSelection, updateProjectChoice, useProjectChoices } from "../bulkSelection";
import { JobChecklist } from "../components/checklist/JobChecklist";
import { SumRow } from "../components/SumRow";
import { useJobSelection } from "../useJobSelection";

/** Chooses the jobs of one project for `BulkRequestScreen`. */
export function BulkRequestJobsScreen({
  route,
  navigation,
}: RootScreenProps<"BulkRequestJobs">): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const query = useEligibleProjectsQuery();
  const choice = useProjectChoices((choices) => choices[projectId]);
  const project = query.data?.find(({ id }) => id === projectId);
  const selectedJobs = project ? buildProjectSelection(project, choice).jobs : [];
  const selection = useJobSelection(project?.jobs ?? [], selectedJobs, (jobIds) =>
    updateProjectChoice(projectId, { jobIds, isChecked: true }),
  );
  const header = <HeaderCard title={t("billing.bulk.jobsTitle")} subtitle={project?.name} />;

  function confirmJobs(): void {
    updateProjectChoice(projectId, { isChecked: true });
    navigation.goBack();
  }

  if (!project) {
    return (
      <Screen header={header}>
        {query.data ? (
          <EmptyState
            variant="page"
            icon="checklist"
            title={t("billing.bulk.emptyTitle")}
            message={t("billing.checklist.emptyMessage")}
            action={{ label: t("billing.list.clearFilter"), onPress: navigation.goBack }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ListSkeleton rowCount={4} />} />
        )}
      </Screen>
    );
  }

  const footer = (
    <FooterBar>
      <SumRow
        title={t("billing.checklist.selectedCount", { count: selectedJobs.length })}
        total={sumJobs(selectedJobs)}
        vatDisplay={{ vatRate: project.vatRate }}
      />
      <AppButton label={t("billing.bulk.jobsDone")} onPress={confirmJobs} />
    </FooterBar>
  );

  return (
    <Screen body="plain" header={header} footer={footer} lastUpdatedAt={query.dataUpdatedAt}>
      <JobChecklist jobs={project.jobs} selection={selection} onRefresh={query.refetch} />
    </Screen>
  );
}
