import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { findCachedJob } from "@/shared/api/jobCache";
import { queryKeys } from "@/shared/api/queryKeys";

import { ExistingJobEditor } from "./ExistingJobEditor";
import { NewJobEditor } from "./NewJobEditor";

interface DraftEditorProps {
  projectId: string;
  draftId: string;
}

/** A new job's draft outlives a publication whose response was lost. It then opens as an edit. */
export function DraftEditor({ projectId, draftId }: DraftEditorProps): ReactElement {
  const queryClient = useQueryClient();
  const [isPublished] = useState(() =>
    Boolean(
      queryClient.getQueryData(queryKeys.job(draftId)) ?? findCachedJob(queryClient, draftId),
    ),
  );

  if (isPublished) return <ExistingJobEditor jobId={draftId} />;
  return <NewJobEditor projectId={projectId} draftId={draftId} />;
}
