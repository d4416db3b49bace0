import { createUserStore } from "@/shared/session/userStores";

interface UploadAttempt {
  /** The queue item's id. Null before the first attempt. */
  itemId: string | null;
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
}

/** The running or latest attempt. Uploads run one at a time. */
export const useUploadAttemptStore = createUserStore<UploadAttempt>({
  itemId: null,
  progress: 0,
  hasFailed: false,
});

export function useUploadProgress(itemId: string): number {
  return useUploadAttemptStore((attempt) => (attempt.itemId === itemId ? attempt.progress : 0));
}
