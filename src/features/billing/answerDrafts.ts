import { z } from "zod";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { createPersistedUserStore } from "@/shared/session/userStores";

const answerDraftSchema = z.object({ uncheckedJobIds: z.array(z.string()), reason: z.string() });

type AnswerDraft = z.infer<typeof answerDraftSchema>;

const EMPTY_DRAFT: AnswerDraft = { uncheckedJobIds: [], reason: "" };

/** The customer's unsent answer by request id. */
const useDraftStore = createPersistedUserStore({
  name: "answerDrafts",
  version: 1,
  schema: z.record(z.string(), answerDraftSchema.optional().catch(undefined)),
  initialState: {},
});

export function useAnswerDraft(requestId: string): AnswerDraft {
  return useDraftStore((drafts) => drafts[requestId] ?? EMPTY_DRAFT);
}

export function updateAnswerDraft(requestId: string, changes: Partial<AnswerDraft>): void {
  const draft = { ...EMPTY_DRAFT, ...useDraftStore.getState()[requestId], ...changes };
  const isEmpty = draft.uncheckedJobIds.length === 0 && draft.reason === "";
  // JSON omits undefined, so an empty draft takes no storage.
  useDraftStore.setState({ [requestId]: isEmpty ? undefined : draft });
}

export function deleteAnswerDraft(requestId: string): void {
  updateAnswerDraft(requestId, EMPTY_DRAFT);
}

/** Whether `draft` has a reason or a selection that the closed `request` did not record. */
export function hasUnrecordedChanges(draft: AnswerDraft, request: BillingRequestRead): boolean {
  const reason = draft.reason.trim();
  if (reason !== "" && reason !== request.reason) return true;

  const { approvedJobIds, requestedJobIds } = request;
  if (approvedJobIds === null || draft.uncheckedJobIds.length === 0) return false;
  return requestedJobIds.some(
    (jobId) => draft.uncheckedJobIds.includes(jobId) === approvedJobIds.includes(jobId),
  );
}
