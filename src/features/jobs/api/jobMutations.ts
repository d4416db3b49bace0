import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { ApiErrorCode } from "@/shared/api/ApiError";
import { cacheJob } from "@/shared/api/jobCache";
import type { JobRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { removeQueuedCompletion } from "@/shared/offline/queueActions";
import { showToast } from "@/shared/ui";

import {
  answerJob,
  deleteJob,
  type JobAnswerAttempt,
  type JobAnswerResult,
  type JobVersion,
  reopenJob,
  updateJob,
} from "./jobCalls";
import { type JobSubmission, submitJobForm } from "./submitJobForm";
import { deleteJobDraft, finishJobDraft } from "../drafts/jobDraftStore";

type JobMutation<Variables> = UseMutationResult<JobRead, Error, Variables>;

export const SUBMIT_JOB_MUTATION_KEY = ["submitJob"];

/** Finishes the draft of `jobId` on success, even if the editor has closed. */
export function useSubmitJobMutation(
  jobId: string,
  handledErrorCodes: ApiErrorCode[] = [],
): JobMutation<JobSubmission> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [...SUBMIT_JOB_MUTATION_KEY, jobId],
    mutationFn: (submission) => submitJobForm(api, submission),
    meta: { handledErrorCodes },
    onSuccess: (job) => {
      cacheJob(queryClient, job);
      finishJobDraft(jobId, job);
    },
  });
}

export function useIsJobSubmitting(jobId: string): boolean {
  return useIsMutating({ mutationKey: [...SUBMIT_JOB_MUTATION_KEY, jobId] }) > 0;
}

export function useSetBillableMutation(): JobMutation<{ job: JobVersion; isBillable: boolean }> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ job, isBillable }) => updateJob(api, job, { isBillable }),
    onSuccess: (job) => cacheJob(queryClient, job),
  });
}

export function useReopenJobMutation(): JobMutation<JobVersion> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (job) => reopenJob(api, job),
    onSuccess: (job) => {
      cacheJob(queryClient, job);
      // The retry of a completion whose response was lost would mark the job as done again.
      removeQueuedCompletion(job.id);
    },
  });
}

export function useAnswerJobMutation(): UseMutationResult<
  JobAnswerResult,
  Error,
  JobAnswerAttempt
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (attempt) => answerJob(api, attempt),
    onSuccess: ({ job }) => cacheJob(queryClient, job),
  });
}

export function useDeleteJobMutation(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const api = useApiClient();
  return useMutation({
    mutationFn: (jobId) => deleteJob(api, jobId),
    onSuccess: (_data, jobId) => {
      deleteJobDraft(jobId);
      showToast({ message: t("jobs.detail.deleted") });
    },
  });
}
