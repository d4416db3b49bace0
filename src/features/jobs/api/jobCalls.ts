import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import type { JobRead, JobStatus } from "@/shared/api/schema.generated";

import type { JobContent } from "../jobForm";

/** A job at the version that the user saw. */
export type JobVersion = Pick<JobRead, "id" | "version">;

export type JobAnswerKind = "accept" | "reject";

export interface NewJob {
  id: string;
  projectId: string;
  content: JobContent;
  status: JobStatus;
}

export function updateJob(
  api: ApiClient,
  { id, version }: JobVersion,
  content: JobContent,
): Promise<JobRead> {
  const params = { path: { job_id: id } };
  return unwrapResponse(api.PATCH("/jobs/{job_id}", { params, body: { version, ...content } }));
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

export function answerJob(
  api: ApiClient,
  { id, version }: JobVersion,
  kind: JobAnswerKind,
  reason: string,
): Promise<JobRead> {
  const params = { path: { job_id: id } };
  return unwrapResponse(api.POST(`/jobs/{job_id}/${kind}`, { params, body: { version, reason } }));
}

export async function deleteJob(api: ApiClient, jobId: string): Promise<void> {
  await unwrapResponse(api.DELETE("/jobs/{job_id}", { params: { path: { job_id: jobId } } }));
}

function hasContent(job: JobRead, content: JobContent): boolean {
  return (
    job.title === content.title &&
    job.description === content.description &&
    job.priority === content.priority &&
    job.amount === content.amount
  );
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

  const job = hasContent(storedJob, content) ? storedJob : await updateJob(api, storedJob, content);
  if (job.status === status) return job;
  return status === "done" ? completeJob(api, job) : reopenJob(api, job);
}
