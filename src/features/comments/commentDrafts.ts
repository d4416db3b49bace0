import { z } from "zod";

import { createPersistedUserStore } from "@/shared/session/userStores";

/** The composer's text by job id. */
const useDraftStore = createPersistedUserStore({
  name: "commentDrafts",
  version: 1,
  schema: z.record(z.string(), z.string().optional().catch(undefined)),
  initialState: {},
});

export function useCommentDraft(jobId: string): string {
  return useDraftStore((drafts) => drafts[jobId] ?? "");
}

export function setCommentDraft(jobId: string, text: string): void {
  // JSON omits undefined, so an empty draft takes no storage.
  useDraftStore.setState({ [jobId]: text || undefined });
}
