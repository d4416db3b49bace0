import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { JobRow } from "@/features/jobs/components/JobRow";
import type { JobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { CardList, ListRow, SectionHeader } from "@/shared/ui";

interface WaitingJobsSectionProps {
  jobs: JobRead[];
  /** Also counts the jobs that are not loaded. */
  totalCount: number;
}

const MAX_ROW_COUNT = 3;

export function WaitingJobsSection({
  jobs,
  totalCount,
}: WaitingJobsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (jobs.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("home.waiting.jobCount", { count: totalCount })} />
      <CardList>
        {jobs.slice(0, MAX_ROW_COUNT).map((job) => (
          <JobRow key={job.id} job={job} variant="waiting" />
        ))}
        {totalCount > MAX_ROW_COUNT && (
          <ListRow
            title={t("home.waiting.allJobs", { count: totalCount })}
            titleVariant="label"
            titleColor="primary"
            chevron
            onPress={() => navigation.navigate("JobList", { kind: "awaitingAnswer" })}
          />
        )}
      </CardList>
    </>
  );
}
