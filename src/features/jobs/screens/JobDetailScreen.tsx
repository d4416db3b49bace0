import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RootScreenProps } from "@/shared/navigation/routes";
import { CardSkeleton, HeaderCard, QueryFallback, Screen } from "@/shared/ui";

import { useJobQuery } from "../api/jobQueries";
import { JobDetail } from "../components/detail/JobDetail";

export function JobDetailScreen({ route }: RootScreenProps<"JobDetail">): ReactElement {
  const { jobId, focusComposer, opensAtEnd } = route.params;
  const { t } = useTranslation();
  const query = useJobQuery(jobId);

  if (!query.data) {
    return (
      <Screen header={<HeaderCard title={t("jobs.detail.title")} />}>
        <QueryFallback
          query={query}
          skeleton={<CardSkeleton cardCount={2} />}
          notFoundTitle={t("jobs.detail.deletedTitle")}
        />
      </Screen>
    );
  }

  // A notification can replace `jobId`, and the key then resets the scroll position and the sheets.
  return (
    <JobDetail
      key={jobId}
      job={query.data}
      lastUpdatedAt={query.dataUpdatedAt}
      focusComposer={focusComposer}
      opensAtEnd={opensAtEnd}
    />
  );
}
