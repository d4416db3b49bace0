import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { ApiError } from "@/shared/api/ApiError";
import { unwrapResponse } from "@/shared/api/client";
import type { SessionCreate, SessionRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useServices } from "@/shared/services/useServices";
import { startSession } from "@/shared/session/sessionStore";

import { clearPendingCode, markCodeVoid, recordSentCode } from "../pendingCodeStore";

/** Emails a sign-in code. The form shows `validation_failed` under its email field. */
export function useSendCodeMutation(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email) => unwrapResponse(api.POST("/auth/code", { body: { email, language } })),
    onSuccess: (_response, email) => recordSentCode(email),
    meta: { handledErrorCodes: ["validation_failed"] },
  });
}

/** Exchanges a code for a session. The form shows `invalid_code`. */
export function useVerifyCodeMutation(): UseMutationResult<SessionRead, Error, SessionCreate> {
  const api = useApiClient();
  const services = useServices();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST("/auth/verify", { body })),
    onSuccess: ({ token, user }) => startSession(services, token, user).then(clearPendingCode),
    onError: (error) => {
      if (error instanceof ApiError && error.remainingAttempts === 0) markCodeVoid();
    },
    meta: { handledErrorCodes: ["invalid_code"] },
  });
}
