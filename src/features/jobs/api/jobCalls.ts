import { type ApiClient, unwrapResponse } from "@/shared/api/client";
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
  /** The content of an earlier attempt that received no response. */
  unconfirmedContent: JobContent | null;
}

export interface NewJob {
  id: string;
  projectId: string;
  content: JobContent;
  status: JobStatus;
}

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

/** Edits `job` unless it already has `content`. */
async function patchJobIfChanged(
  api: ApiClient,
  job: JobRead,
  content: JobContent,
): Promise<JobRead> {
  return hasContent(job, content) ? job : patchJob(api, job, content);
}

/** Resends `unconfirmedContent` first, since the server accepts only an identical retry. */
export async function updateJob(
  api: ApiClient,
  { job, content, unconfirmedContent }: JobEdit,
): Promise<JobRead> {
  if (!unconfirmedContent) return patchJob(api, job, content);
  return patchJobIfChanged(api, await patchJob(api, job, unconfirmedContent), content);
}

export function completeJob(
  api: ApiClient,
  { id, version }: JobVersion,
  doneAt?: string,
): Promise<JobRead> {
  const params = { path: { job_id: id } };
  return unwrapResponse(api.POST("/jobs/{job_id}/complete", { params, body: { version, doneAt } }));
}

export function reopenJob(api: ApiClient, { id, version }: JobVersion): Promise<JobRead> {
  const params = { path: { job_id: id } };
  return unwrapResponse(api.POST("/jobs/{job_id}/reopen", { params, body: { version } }));
}

export function answerJob(api: ApiClient, { job, kind, reason }: JobAnswer): Promise<JobRead> {
  const params = { path: { job_id: job.id } };
  const body = { version: job.version, reason };
  return unwrapResponse(api.POST(`/jobs/{job_id}/${kind}`, { params, body }));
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
  const createdJob = await unwrapResponse(
    api.POST("/projects/{project_id}/jobs", { params, body: { id, ...content, status } }),
  );
  const job = await patchJobIfChanged(api, createdJob, content);
  if (job.status === status) return job;
  return status === "done" ? completeJob(api, job) : reopenJob(api, job);
}
