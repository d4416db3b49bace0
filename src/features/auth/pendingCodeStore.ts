import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { z } from "zod";

import { CODE_TTL_MINUTES } from "@/shared/api/limits.generated";
import { createPersistedUserStore } from "@/shared/session/userStores";

const NO_PENDING_CODE = { email: "", sentAt: 0, isVoid: false };

/** The latest sign-in code's metadata. The system may end the app while the user reads the email. */
export const usePendingCodeStore = createPersistedUserStore({
  name: "pendingCode",
  version: 1,
  schema: z.object({ email: z.string(), sentAt: z.number(), isVoid: z.boolean() }),
  initialState: NO_PENDING_CODE,
});

export function recordSentCode(email: string): void {
  usePendingCodeStore.setState({ email, sentAt: Date.now(), isVoid: false });
}

/** For a code that the user already holds. A running countdown for `email` is kept. */
export function selectCodeEmail(email: string): void {
  const pendingCode = usePendingCodeStore.getState();
  const sentAt = pendingCode.email === email ? pendingCode.sentAt : 0;
  usePendingCodeStore.setState({ email, sentAt, isVoid: false });
}

/** The server now refuses the correct digits too. */
export function markCodeVoid(): void {
  usePendingCodeStore.setState({ isVoid: true });
}

export function clearPendingCode(): void {
  usePendingCodeStore.setState(NO_PENDING_CODE);
}

export function hasUnexpiredCode(): boolean {
  return (
    Date.now() - usePendingCodeStore.getState().sentAt < minutesToMilliseconds(CODE_TTL_MINUTES)
  );
}
