import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { jobContentSchema } from "../jobContent";
import { EMPTY_JOB_FORM_VALUES, jobFormValuesSchema } from "../jobForm";

/** The version of a job that the app has not seen published. */
export const UNPUBLISHED_VERSION = 0;

const jobFormBaseSchema = z.object({
  jobId: z.string(),
  version: z.number(),
  /** Absent in a draft from version 0. */
  acceptance: z.enum(["pending", "accepted", "rejected"]).optional(),
  values: jobFormValuesSchema,
  /**
   * The id that a new job's draft had in version 0, which did not record its writes. The id may be
   * unused, or belong to this job, or to another job whose draft was typed over.
   */
  version0JobId: z.string().optional(),
});

const jobWriteSchema = z.object({
  jobId: z.string(),
  version: z.number(),
  content: jobContentSchema,
  /** Sent only with a creation. */
  status: z.enum(["todo", "done"]),
});

export const jobDraftSchema = z.object({
  projectId: z.string(),
  base: jobFormBaseSchema,
  values: jobFormValuesSchema,
  /** The last write that was sent. The server may have stored it. */
  unconfirmedWrite: jobWriteSchema.nullable(),
});

/** The job that a form started from. */
export type JobFormBase = z.infer<typeof jobFormBaseSchema>;

/** A creation if `version` is `UNPUBLISHED_VERSION`, otherwise an edit of that version. */
export type JobWrite = z.infer<typeof jobWriteSchema>;

export type JobDraft = z.infer<typeof jobDraftSchema>;

const version0DraftSchema = z.object({
  base: z.object({ jobId: z.string(), version: z.number(), values: z.looseObject({}) }),
  values: z.looseObject({}),
});

/**
 * Version 0 keyed a new job's draft by its project's id, and an edit's by its job's id. An edit had
 * no `projectId`, which stays empty until the editor next saves the draft.
 */
export function migrateVersion0Drafts(storedState: unknown): Record<string, unknown> {
  const storedDrafts = z.record(z.string(), z.unknown()).catch({}).parse(storedState);
  const draftsByJobId: Record<string, unknown> = {};
  for (const [key, storedDraft] of Object.entries(storedDrafts)) {
    const draft = version0DraftSchema.safeParse(storedDraft).data;
    if (!draft) continue;
    const isNewJob = draft.base.version === UNPUBLISHED_VERSION;
    const base = {
      ...draft.base,
      ...(isNewJob && { jobId: randomUUID(), version0JobId: draft.base.jobId }),
      values: { ...EMPTY_JOB_FORM_VALUES, ...draft.base.values },
    };
    draftsByJobId[base.jobId] = {
      projectId: isNewJob ? key : "",
      base,
      values: { ...EMPTY_JOB_FORM_VALUES, ...draft.values },
      unconfirmedWrite: null,
    };
  }
  return draftsByJobId;
}
