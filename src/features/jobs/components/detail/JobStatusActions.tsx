import type { ReactElement } from "react";

import type { JobRead } from "@/shared/api/schema.generated";
import { useQueuedCompletion } from "@/shared/offline/queueSelectors";
import { DoubleTapGuard } from "@/shared/ui";

import { DoneJobActions } from "./DoneJobActions";
import { TodoJobActions } from "./TodoJobActions";

interface JobStatusActionsProps {
  job: JobRead;
}

/** The provider's buttons that move a job between to do and done. */
export function JobStatusActions({ job }: JobStatusActionsProps): ReactElement {
  const queuedCompletion = useQueuedCompletion(job.id);

  return (
    <DoubleTapGuard stateKey={`${job.status} ${queuedCompletion?.id}`}>
      {job.status === "todo" ? <TodoJobActions job={job} /> : <DoneJobActions job={job} />}
    </DoubleTapGuard>
  );
}
