import type { ReactElement } from "react";

import type { RootScreenProps } from "@/shared/navigation/routes";

import { DraftEditor } from "../components/editor/DraftEditor";
import { DuplicateJobEditor } from "../components/editor/DuplicateJobEditor";
import { ExistingJobEditor } from "../components/editor/ExistingJobEditor";
import { NewJobEditor } from "../components/editor/NewJobEditor";

export function JobEditorScreen({ route }: RootScreenProps<"JobEditor">): ReactElement {
  const { projectId, jobId, draftId, sourceJobId } = route.params;

  // Opening a draft or a link changes the params of the open screen. The key keeps the forms apart.
  if (jobId) return <ExistingJobEditor key={jobId} jobId={jobId} />;
  if (draftId) return <DraftEditor key={draftId} projectId={projectId} draftId={draftId} />;
  if (sourceJobId) return <DuplicateJobEditor key={sourceJobId} sourceJobId={sourceJobId} />;
  return <NewJobEditor key={projectId} projectId={projectId} />;
}
