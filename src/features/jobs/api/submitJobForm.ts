import { isTransientError } from "@/shared/api/ApiError";
import type { ApiClient } from "@/shared/api/client";
import type { JobRead } from "@/shared/api/schema.generated";

import { type JobWrite, UNPUBLISHED_VERSION } from "../drafts/jobDraft";
import { type JobFormState, readUnconfirmedWrite, saveJobDraft } from "../drafts/jobDraftStore";
import { isSameContent, type JobContent } from "../jobContent";
import { completeJob, createJob, fetchJob, reopenJob, updateJob } from "./jobCalls";

export interface JobSubmission {
  formState: JobFormState;
  /** The version that is edited, or `UNPUBLISHED_VERSION`. */
  version: number;
  content: JobContent;
}

async function publishJob(
  api: ApiClient,
  { projectId, base }: JobFormState,
  { jobId, content, status }: JobWrite,
): Promise<JobRead> {
  if (base.version0JobId) {
    const job = await createJob(api, projectId, { id: base.version0JobId, ...content, status });
    if (isSameContent(job, content)) return job;
  }
  return createJob(api, projectId, { id: jobId, ...content, status });
}

/** Records `write` in the draft before sending it, so that it can be resent after a restart. */
async function sendWrite(
  api: ApiClient,
  formState: JobFormState,
  write: JobWrite,
): Promise<JobRead> {
  const { jobId, version, content } = write;
  saveJobDraft(formState, write);
  try {
    if (version === UNPUBLISHED_VERSION) return await publishJob(api, formState, write);
    return await updateJob(api, { id: jobId, version }, content);
  } catch (error) {
    if (!isTransientError(error)) saveJobDraft(formState, null);
    throw error;
  }
}

/**
 * Creates or edits a job. The server recognizes only an identical retry, so an unconfirmed write is
 * resent first, and any difference from it is then saved as a change of the resulting job.
 */
export async function submitJobForm(
  api: ApiClient,
  { formState, version, content }: JobSubmission,
): Promise<JobRead> {
  const { jobId } = formState.base;
  const status = formState.values.isAlreadyDone ? "done" : "todo";
  const lastWrite = readUnconfirmedWrite(jobId);
  // A write to an earlier version than the edited one can no longer be stored.
  const unconfirmedWrite = lastWrite && lastWrite.version >= version ? lastWrite : null;

  // Resending an edit that never arrived and was reverted since would reset the job's acceptance.
  if (
    version !== UNPUBLISHED_VERSION &&
    unconfirmedWrite &&
    !isSameContent(unconfirmedWrite.content, content)
  ) {
    const currentJob = await fetchJob(api, jobId);
    if (isSameContent(currentJob, content)) return currentJob;
  }

  let job = await sendWrite(
    api,
    formState,
    unconfirmedWrite ?? { jobId, version, content, status },
  );

  const isStatusChanged = unconfirmedWrite !== null && unconfirmedWrite.status !== status;
  if (isStatusChanged && job.status !== status) {
    job = await (status === "done" ? completeJob(api, job) : reopenJob(api, job));
  }

  if (isSameContent(unconfirmedWrite?.content ?? job, content)) return job;
  return sendWrite(api, formState, { jobId: job.id, version: job.version, content, status });
}
