import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWaitingRequestsQuery } from "@/features/billing/api/billingQueries";
import { WaitingRequestsSection } from "@/features/billing/components/waiting/WaitingRequestsSection";
import { useJobsQuery } from "@/features/jobs/api/jobQueries";
import { AWAITING_ANSWER_FILTERS } from "@/features/jobs/jobFilters";
import { countJobsToAccept, countWaitingItems } from "@/features/projects/projectCounts";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { CardList, ErrorState, ListRow, ListSkeleton, TonalIcon } from "@/shared/ui";

import { WaitingJobsSection } from "./WaitingJobsSection";

interface WaitingItemsProps {
  /** The projects in which the user is a customer. */
  projects: ProjectRead[];
}

export function WaitingItems({ projects }: WaitingItemsProps): ReactElement {
  const { t } = useTranslation();
  const requestsQuery = useWaitingRequestsQuery("customer");
  const jobsQuery = useJobsQuery(AWAITING_ANSWER_FILTERS);

  function refetchItems(): void {
    void requestsQuery.refetch();
    void jobsQuery.refetch();
  }

  if (countWaitingItems(projects) === 0) {
    return (
      <CardList>
        <ListRow
          leading={<TonalIcon icon="done-all" tone="success" />}
          title={t("home.waiting.noneTitle")}
          subtitle={t("home.waiting.noneMessage")}
        />
      </CardList>
    );
  }
  const isLoading = [requestsQuery, jobsQuery].some((query) => query.isPending && !query.isPaused);
  if (isLoading) return <ListSkeleton rowCount={2} />;
  if (!requestsQuery.data || !jobsQuery.data) {
    return <ErrorState variant="card" onRetry={refetchItems} />;
  }

  return (
    <>
      <WaitingRequestsSection summary={requestsQuery.data} />
      <WaitingJobsSection jobs={jobsQuery.data} totalCount={countJobsToAccept(projects)} />
    </>
  );
}
