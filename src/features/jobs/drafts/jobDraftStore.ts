import { z } from "zod";
import { useShallow } from "zustand/react/shallow";

import type { JobRead } from "@/shared/api/schema.generated";
import { enqueueUploads } from "@/shared/offline/queueActions";
import type { PickedMedia } from "@/shared/services/media";
import { createPersistedUserStore } from "@/shared/session/userStores";

import { isDeepEqual } from "../jobContent";
import { type JobDraft, jobDraftSchema, type JobWrite, migrateVersion0Drafts } from "./jobDraft";

/** The state of an open editor. */
export type JobFormState = Omit<JobDraft, "unconfirmedWrite">;

/** The drafts by job id, oldest first. */
const useJobDraftStore = createPersistedUserStore({
  name: "jobDrafts",
  version: 1,
  schema: z.record(z.string(), jobDraftSchema.optional().catch(undefined)),
  initialState: {},
  migrate: migrateVersion0Drafts,
});

function listDrafts(draftsByJobId: Record<string, JobDraft | undefined>): JobDraft[] {
  return Object.values(draftsByJobId).filter((draft) => draft !== undefined);
}

export function useJobDrafts(): JobDraft[] {
  return useJobDraftStore(useShallow(listDrafts));
}

export function useJobDraft(jobId: string): JobDraft | undefined {
  return useJobDraftStore((draftsByJobId) => draftsByJobId[jobId]);
}

export function readJobDraft(jobId: string): JobDraft | undefined {
  return useJobDraftStore.getState()[jobId];
}

export function listDraftFiles(): PickedMedia[] {
  return listDrafts(useJobDraftStore.getState()).flatMap((draft) => draft.values.files);
}

/** Stores `formState` while it differs from its base or has an unconfirmed write. */
export function saveJobDraft(formState: JobFormState, unconfirmedWrite: JobWrite | null): void {
  const { base, values } = formState;
  if (unconfirmedWrite === null && isDeepEqual(values, base.values)) deleteJobDraft(base.jobId);
  else useJobDraftStore.setState({ [base.jobId]: { ...formState, unconfirmedWrite } });
}

export function readUnconfirmedWrite(jobId: string): JobWrite | null {
  return readJobDraft(jobId)?.unconfirmedWrite ?? null;
}

export function deleteJobDraft(jobId: string): void {
  useJobDraftStore.setState({ [jobId]: undefined });
}

/** Queues the files of a draft that was saved as `job`, and deletes the draft. */
export function finishJobDraft(draftId: string, job: JobRead): void {
  enqueueUploads(job, readJobDraft(draftId)?.values.files ?? []);
  deleteJobDraft(draftId);
}
