import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isGoneError } from "@/shared/api/ApiError";
import { AppText, ContentCard } from "@/shared/ui";

import { DraftNotice } from "./DraftNotice";
import { EditorFallback } from "./EditorFallback";
import { ExistingJobForm } from "./ExistingJobForm";
import { useJobQuery } from "../../api/jobQueries";
import { deleteJobDraft, useJobDraft } from "../../drafts/jobDraftStore";

interface ExistingJobEditorProps {
  jobId: string;
}

/** The unsent edit of a deleted job, which can only be copied or discarded. */
function DeletedJobDraft({ jobId }: ExistingJobEditorProps): ReactElement | null {
  const { t } = useTranslation();
  const draft = useJobDraft(jobId);
  if (!draft) return null;

  return (
    <ContentCard>
      <DraftNotice
        message={t("jobs.editor.draftRestored")}
        onDiscard={() => deleteJobDraft(jobId)}
      />
      <AppText selectable>{`${draft.values.title}\n${draft.values.description}`.trim()}</AppText>
    </ContentCard>
  );
}

export function ExistingJobEditor({ jobId }: ExistingJobEditorProps): ReactElement {
  const { t } = useTranslation();
  const query = useJobQuery(jobId);

  if (query.data) return <ExistingJobForm job={query.data} refetchJob={query.refetch} />;
  return (
    <EditorFallback title={t("jobs.editor.editTitle")} jobQuery={query}>
      {isGoneError(query.error) && <DeletedJobDraft jobId={jobId} />}
    </EditorFallback>
  );
}
