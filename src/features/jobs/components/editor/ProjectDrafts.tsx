import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardList, SectionHeader } from "@/shared/ui";

import { useJobDraftSummaries } from "../../drafts/useJobDraftSummaries";
import { JobDraftRow } from "../JobDraftRow";

interface ProjectDraftsProps {
  projectId: string;
  /** The job in the open editor. */
  excludedJobId: string;
}

/** The project's drafts of new jobs. Renders nothing when there are none. */
export function ProjectDrafts({
  projectId,
  excludedJobId,
}: ProjectDraftsProps): ReactElement | null {
  const { t } = useTranslation();
  const drafts = useJobDraftSummaries().filter(
    (draft) => draft.projectId === projectId && !draft.isEdit && draft.jobId !== excludedJobId,
  );
  if (drafts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("jobs.drafts.continue")} />
      <CardList>
        {drafts.map((draft) => (
          <JobDraftRow key={draft.jobId} draft={draft} />
        ))}
      </CardList>
      <SectionHeader title={t("jobs.drafts.startNew")} />
    </>
  );
}
