import { createUserStore } from "@/shared/session/userStores";

interface AnswerDraft {
  uncheckedJobIds: string[];
  reason: string;
}

const EMPTY_DRAFT: AnswerDraft = { uncheckedJobIds: [], reason: "" };

const useDraftsByRequestId = createUserStore<Record<string, AnswerDraft>>({});

/** The customer's unsent answer. It outlives the screen, so leaving to read a job loses nothing. */
export function useAnswerDraft(requestId: string): AnswerDraft {
  return useDraftsByRequestId((drafts) => drafts[requestId] ?? EMPTY_DRAFT);
}

export function updateAnswerDraft(requestId: string, changes: Partial<AnswerDraft>): void {
  useDraftsByRequestId.setState((drafts) => ({
    [requestId]: { ...EMPTY_DRAFT, ...drafts[requestId], ...changes },
  }));
}
