import { isEqual } from "date-fns";

import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import { recoverLostResponse } from "@/shared/api/recoverLostResponse";
import type { JobEventRead, JobRead, JobStatus } from "@/shared/api/schema.generated";

import type { JobContent } from "../jobForm";

/** A job at the version that the user saw. */
export type JobVersion = Pick<JobRead, "id" | "version">;

export type JobAnswerKind = "accept" | "reject";

export interface JobAnswer {
  job: JobVersion;
  kind: JobAnswerKind;
  reason: string;
}

export interface JobEdit {
  job: JobVersion;
  content: JobContent;
  /** The content of earlier attempts that got no answer. The server may have stored one. */
  unconfirmedContents: JobContent[];
}

export interface NewJob {
  id: string;
  projectId: string;
  content: JobContent;
  status: JobStatus;
}

const ACCEPTANCE_BY_ANSWER_KIND = { accept: "accepted", reject: "rejected" } as const;

export function fetchJob(api: ApiClient, jobId: string): Promise<JobRead> {
  return unwrapResponse(api.GET("/jobs/{job_id}", { params: { path: { job_id: jobId } } }));
}

export function fetchJobEvents(api: ApiClient, jobId: string): Promise<JobEventRead[]> {
  return unwrapResponse(api.GET("/jobs/{job_id}/events", { params: { path: { job_id: jobId } } }));
}

function hasContent(job: JobRead, content: JobContent): boolean {
  return (
    job.title === content.title &&
    job.description === content.description &&
    job.priority === content.priority &&
    job.amount === content.amount
  );
}

function patchJob(
  api: ApiClient,
  { id, version }: JobVersion,
  content: JobContent,
): Promise<JobRead> {
  const params = { path: { job_id: id } };
  return unwrapResponse(api.PATCH("/jobs/{job_id}", { params, body: { version, ...content } }));
}

/** Saves what was changed after the attempt that wrote `storedJob`. */
async function saveLaterChanges(
  api: ApiClient,
  storedJob: JobRead,
  content: JobContent,
): Promise<JobRead> {
  return hasContent(storedJob, content) ? storedJob : patchJob(api, storedJob, content);
}

export function updateJob(
  api: ApiClient,
  { job, content, unconfirmedContents }: JobEdit,
): Promise<JobRead> {
  return recoverLostResponse(patchJob(api, job, content), async () => {
    const storedJob = await fetchJob(api, job.id);
    const isOwnEdit = [content, ...unconfirmedContents].some((sentContent) =>
      hasContent(storedJob, sentContent),
    );
    return isOwnEdit ? saveLaterChanges(api, storedJob, content) : null;
  });
}

export function completeJob(
  api: ApiClient,
  { id, version }: JobVersion,
  doneAt?: string,
): Promise<JobRead> {
  const params = { path: { job_id: id } };
  const call = api.POST("/jobs/{job_id}/complete", { params, body: { version, doneAt } });
  return recoverLostResponse(unwrapResponse(call), async () => {
    const storedJob = await fetchJob(api, id);
    if (storedJob.doneAt === null) return null;
    return doneAt === undefined || isEqual(storedJob.doneAt, doneAt) ? storedJob : null;
  });
}

export function reopenJob(api: ApiClient, { id, version }: JobVersion): Promise<JobRead> {
  const params = { path: { job_id: id } };
  const call = api.POST("/jobs/{job_id}/reopen", { params, body: { version } });
  return recoverLostResponse(unwrapResponse(call), async () => {
    const storedJob = await fetchJob(api, id);
    return storedJob.status === "todo" ? storedJob : null;
  });
}

export function answerJob(
  api: ApiClient,
  userId: string,
  { job, kind, reason }: JobAnswer,
): Promise<JobRead> {
  const params = { path: { job_id: job.id } };
  const body = { version: job.version, reason };
  const call = api.POST(`/jobs/{job_id}/${kind}`, { params, body });
  return recoverLostResponse(unwrapResponse(call), async () => {
    const acceptance = ACCEPTANCE_BY_ANSWER_KIND[kind];
    const storedJob = await fetchJob(api, job.id);
    if (storedJob.acceptance !== acceptance) return null;
    const events = await fetchJobEvents(api, job.id);
    const answerEvent = events.findLast((event) => event.kind === acceptance);
    return answerEvent?.actor?.id === userId ? storedJob : null;
  });
}

export async function deleteJob(api: ApiClient, jobId: string): Promise<void> {
  await unwrapResponse(api.DELETE("/jobs/{job_id}", { params: { path: { job_id: jobId } } }));
}

/**
 * Creates a job. After a lost response the server answers a retry with the job of the first
 * attempt, so whatever was changed in between is then saved as an edit.
 */
export async function publishJob(api: ApiClient, newJob: NewJob): Promise<JobRead> {
  const { id, projectId, content, status } = newJob;
  const params = { path: { project_id: projectId } };
  const storedJob = await unwrapResponse(
    api.POST("/projects/{project_id}/jobs", { params, body: { id, ...content, status } }),
  );
  const job = await saveLaterChanges(api, storedJob, content);
  if (job.status === status) return job;
  return status === "done" ? completeJob(api, job) : reopenJob(api, job);
}
