import { z } from "zod";

import { createPersistedUserStore } from "@/shared/session/userStores";

import { jobFormValuesSchema } from "./jobForm";

const jobFormBaseSchema = z.object({
  jobId: z.string(),
  version: z.number(),
  values: jobFormValuesSchema,
});

const jobDraftSchema = z.object({ base: jobFormBaseSchema, values: jobFormValuesSchema });

/** The job that a form started from. A job that is not published yet has version 0. */
export type JobFormBase = z.infer<typeof jobFormBaseSchema>;

type JobDraft = z.infer<typeof jobDraftSchema>;

/** A new job's draft is keyed by its project's id, and an edit's by its job's id. */
const jobDraftStore = createPersistedUserStore({
  name: "jobDrafts",
  version: 1,
  schema: z.record(z.string(), jobDraftSchema.optional().catch(undefined)),
  initialState: {},
});

export function readJobDraft(draftKey: string): JobDraft | undefined {
  return jobDraftStore.getState()[draftKey];
}

export function saveJobDraft(draftKey: string, draft: JobDraft): void {
  jobDraftStore.setState({ [draftKey]: draft });
}

export function deleteJobDraft(draftKey: string): void {
  jobDraftStore.setState({ [draftKey]: undefined });
}
