import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardSkeleton, HeaderCard, QueryFallback, Screen } from "@/shared/ui";

import { ExistingJobForm } from "./ExistingJobForm";
import { useJobQuery } from "../../api/jobQueries";

interface ExistingJobEditorProps {
  jobId: string;
}

export function ExistingJobEditor({ jobId }: ExistingJobEditorProps): ReactElement {
  const { t } = useTranslation();
  const query = useJobQuery(jobId);

  if (query.data) return <ExistingJobForm job={query.data} refetchJob={query.refetch} />;
  return (
    <Screen header={<HeaderCard leading="close" title={t("jobs.editor.editTitle")} />}>
      <QueryFallback
        query={query}
        skeleton={<CardSkeleton cardCount={1} />}
        notFoundTitle={t("jobs.detail.deletedTitle")}
      />
    </Screen>
  );
}
