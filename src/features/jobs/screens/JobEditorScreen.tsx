import type { ReactElement } from "react";

import type { RootScreenProps } from "@/shared/navigation/routes";

import { ExistingJobEditor } from "../components/editor/ExistingJobEditor";
import { NewJobEditor } from "../components/editor/NewJobEditor";

export function JobEditorScreen({ route }: RootScreenProps<"JobEditor">): ReactElement {
  const { projectId, jobId } = route.params;

  // A link can change the params of the open screen. The key keeps the two forms apart.
  if (jobId) return <ExistingJobEditor key={jobId} jobId={jobId} />;
  return <NewJobEditor key={projectId} projectId={projectId} />;
}
