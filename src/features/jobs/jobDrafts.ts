import { createPersistedUserStore } from "@/shared/session/userStores";

import type { JobFormValues } from "./jobForm";

/** The job that a form started from. A job that is not published yet has version 0. */
export interface JobFormBase {
  jobId: string;
  version: number;
  values: JobFormValues;
}

interface JobDraft {
  base: JobFormBase;
  values: JobFormValues;
}

/** A new job's draft is keyed by its project's id, and an edit's by its job's id. */
const jobDraftStore = createPersistedUserStore<Record<string, JobDraft | undefined>>(
  "jobDrafts",
  {},
);

export function readJobDraft(draftKey: string): JobDraft | undefined {
  return jobDraftStore.getState()[draftKey];
}

export function saveJobDraft(draftKey: string, draft: JobDraft): void {
  jobDraftStore.setState({ [draftKey]: draft });
}

export function deleteJobDraft(draftKey: string): void {
  jobDraftStore.setState({ [draftKey]: undefined });
}
