import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useBillingRequestsQuery } from "@/features/billing/api/billingQueries";
import { PendingRequestCard } from "@/features/billing/components/PendingRequestCard";
import { useJobsQuery } from "@/features/jobs/api/jobQueries";
import { JobRow } from "@/features/jobs/components/JobRow";
import { AWAITING_ANSWER_FILTERS } from "@/features/jobs/jobFilters";
import { countJobsToAccept, countWaitingItems } from "@/features/projects/projectCounts";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { CardList, ErrorState, ListRow, ListSkeleton, SectionHeader, TonalIcon } from "@/shared/ui";

interface WaitingItemsProps {
  /** The projects in which the user is a customer. */
  projects: ProjectRead[];
}

const MAX_JOB_ROW_COUNT = 3;

export function WaitingItems({ projects }: WaitingItemsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const requestsQuery = useBillingRequestsQuery({ role: "customer", state: ["pending"] });
  const jobsQuery = useJobsQuery(AWAITING_ANSWER_FILTERS);

  const jobCount = countJobsToAccept(projects);
  const waitingCount = countWaitingItems(projects);

  function refetchItems(): void {
    void requestsQuery.refetch();
    void jobsQuery.refetch();
  }

  if (waitingCount === 0) {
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
  if (requestsQuery.isLoading || jobsQuery.isLoading) return <ListSkeleton rowCount={2} />;
  if (!requestsQuery.data || !jobsQuery.data)
    return <ErrorState variant="card" onRetry={refetchItems} />;

  return (
    <>
      <SectionHeader title={t("home.waiting.title", { count: waitingCount })} />
      {requestsQuery.data.map((request) => (
        <PendingRequestCard key={request.id} request={request} />
      ))}
      {jobsQuery.data.length > 0 && (
        <CardList>
          {jobsQuery.data.slice(0, MAX_JOB_ROW_COUNT).map((job) => (
            <JobRow key={job.id} job={job} variant="waiting" />
          ))}
          {jobCount > MAX_JOB_ROW_COUNT && (
            <ListRow
              title={t("home.waiting.allJobs", { count: jobCount })}
              titleVariant="label"
              titleColor="primary"
              chevron
              onPress={() => navigation.navigate("JobList", { kind: "awaitingAnswer" })}
            />
          )}
        </CardList>
      )}
    </>
  );
}
