import type { ReactElement } from "react";

import type { RootScreenProps } from "@/shared/navigation/routes";

import { DraftEditor } from "../components/editor/DraftEditor";
import { DuplicateJobEditor } from "../components/editor/DuplicateJobEditor";
import { ExistingJobEditor } from "../components/editor/ExistingJobEditor";
import { NewJobEditor } from "../components/editor/NewJobEditor";
import { SubmissionBoundary } from "../components/editor/SubmissionBoundary";

export function JobEditorScreen({ route }: RootScreenProps<"JobEditor">): ReactElement {
  const { projectId, jobId, draftId, sourceJobId } = route.params;

  // Opening a draft or a link changes the params of the open screen. The key keeps the forms apart.
  if (jobId) {
    return (
      <SubmissionBoundary key={jobId} jobId={jobId}>
        <ExistingJobEditor jobId={jobId} />
      </SubmissionBoundary>
    );
  }
  if (draftId) {
    return (
      <SubmissionBoundary key={draftId} jobId={draftId}>
        <DraftEditor projectId={projectId} draftId={draftId} />
      </SubmissionBoundary>
    );
  }
  if (sourceJobId) return <DuplicateJobEditor key={sourceJobId} sourceJobId={sourceJobId} />;
  return <NewJobEditor key={projectId} projectId={projectId} />;
}
