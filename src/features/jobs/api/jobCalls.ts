import { hasErrorCode } from "@/shared/api/ApiError";
import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import type { JobCreate, JobRead } from "@/shared/api/schema.generated";
import { sendDeletion } from "@/shared/api/sendDeletion";

import type { JobContent } from "../jobContent";

/** A job at the version that the user saw. */
export type JobVersion = Pick<JobRead, "id" | "version">;

export type JobAnswerKind = "accept" | "reject";

export interface JobAnswer {
  /** The version and VAT rate that the customer saw. */
  job: Pick<JobRead, "id" | "version" | "vatRate">;
  kind: JobAnswerKind;
  reason: string;
}

export interface JobAnswerAttempt {
  answer: JobAnswer;
  /** Earlier answers that received no response. The server may have stored one. */
  unconfirmedAnswers: JobAnswer[];
}

export interface JobAnswerResult {
  job: JobRead;
  recordedAnswer: JobAnswer;
}

export function fetchJob(api: ApiClient, jobId: string): Promise<JobRead> {
  return unwrapResponse(api.GET("/jobs/{job_id}", { params: { path: { job_id: jobId } } }));
}

export function createJob(api: ApiClient, projectId: string, body: JobCreate): Promise<JobRead> {
  const params = { path: { project_id: projectId } };
  return unwrapResponse(api.POST("/projects/{project_id}/jobs", { params, body }));
}

export function updateJob(
  api: ApiClient,
  { id, version }: JobVersion,
  content: Partial<JobContent>,
): Promise<JobRead> {
  const params = { path: { job_id: id } };
  return unwrapResponse(api.PATCH("/jobs/{job_id}", { params, body: { version, ...content } }));
}

export function completeJob(api: ApiClient, { id, version }: JobVersion): Promise<JobRead> {
  const params = { path: { job_id: id } };
  return unwrapResponse(api.POST("/jobs/{job_id}/complete", { params, body: { version } }));
}

export function reopenJob(api: ApiClient, { id, version }: JobVersion): Promise<JobRead> {
  const params = { path: { job_id: id } };
  return unwrapResponse(api.POST("/jobs/{job_id}/reopen", { params, body: { version } }));
}

function sendAnswer(api: ApiClient, { job, kind, reason }: JobAnswer): Promise<JobRead> {
  const params = { path: { job_id: job.id } };
  const body = { version: job.version, vatRate: job.vatRate, reason };
  return unwrapResponse(api.POST(`/jobs/{job_id}/${kind}`, { params, body }));
}

/**
 * Sends `answer`. If the job is already answered, resends each of `unconfirmedAnswers`: the server
 * responds with 200 to the one that it stored, and with 409 to any other.
 */
export async function answerJob(
  api: ApiClient,
  { answer, unconfirmedAnswers }: JobAnswerAttempt,
): Promise<JobAnswerResult> {
  try {
    return { job: await sendAnswer(api, answer), recordedAnswer: answer };
  } catch (error) {
    const [earlierAnswer, ...remainingAnswers] = unconfirmedAnswers;
    if (!earlierAnswer || !hasErrorCode(error, "version_conflict", "invalid_state")) throw error;
    return answerJob(api, { answer: earlierAnswer, unconfirmedAnswers: remainingAnswers });
  }
}

export function deleteJob(api: ApiClient, jobId: string): Promise<void> {
  return sendDeletion(() => api.DELETE("/jobs/{job_id}", { params: { path: { job_id: jobId } } }));
}
