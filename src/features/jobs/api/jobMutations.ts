import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { useUploadActions } from "@/features/attachments/api/useUploadActions";
import { queryKeys } from "@/shared/api/queryKeys";
import type { JobRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import type { PickedMedia } from "@/shared/services/media";

import { deleteJobDraft } from "../jobDrafts";
import {
  answerJob,
  completeJob,
  deleteJob,
  type JobAnswer,
  type JobEdit,
  type JobVersion,
  type NewJob,
  publishJob,
  reopenJob,
  updateJob,
} from "./jobCalls";

type JobMutation<Variables> = UseMutationResult<JobRead, Error, Variables>;

function useCacheJob(): (job: JobRead) => void {
  const queryClient = useQueryClient();
  return (job) => queryClient.setQueryData(queryKeys.job(job.id), job);
}

/** Deletes the draft and uploads `files` on success, even if the editor has closed by then. */
export function usePublishJobMutation(): JobMutation<{ newJob: NewJob; files: PickedMedia[] }> {
  const api = useApiClient();
  const cacheJob = useCacheJob();
  const { startUploads } = useUploadActions();
  return useMutation({
    mutationFn: ({ newJob }) => publishJob(api, newJob),
    onSuccess: (job, { files }) => {
      cacheJob(job);
      deleteJobDraft(job.projectId);
      startUploads(job.id, files);
    },
  });
}

/** Like `usePublishJobMutation`, for an edit. The editor shows a conflict itself. */
export function useUpdateJobMutation(): JobMutation<{ edit: JobEdit; files: PickedMedia[] }> {
  const api = useApiClient();
  const cacheJob = useCacheJob();
  const { startUploads } = useUploadActions();
  return useMutation({
    mutationFn: ({ edit }) => updateJob(api, edit),
    meta: { handledErrorCodes: ["version_conflict"] },
    onSuccess: (job, { files }) => {
      cacheJob(job);
      deleteJobDraft(job.id);
      startUploads(job.id, files);
    },
  });
}

export function useCompleteJobMutation(): JobMutation<{ job: JobVersion; doneAt?: string }> {
  const api = useApiClient();
  const cacheJob = useCacheJob();
  return useMutation({
    mutationFn: ({ job, doneAt }) => completeJob(api, job, doneAt),
    onSuccess: cacheJob,
  });
}

export function useReopenJobMutation(): JobMutation<JobVersion> {
  const api = useApiClient();
  const cacheJob = useCacheJob();
  return useMutation({ mutationFn: (job) => reopenJob(api, job), onSuccess: cacheJob });
}

export function useAnswerJobMutation(): JobMutation<JobAnswer> {
  const api = useApiClient();
  const cacheJob = useCacheJob();
  return useMutation({
    mutationFn: (answer) => answerJob(api, answer),
    onSuccess: cacheJob,
  });
}

export function useDeleteJobMutation(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (jobId) => deleteJob(api, jobId),
    onSuccess: (_data, jobId) => deleteJobDraft(jobId),
  });
}
