import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getDeletionStatus, setDeletionStatus } from "@/features/auth/accountDeletion";
import { hasErrorCode, isTransientError } from "@/shared/api/ApiError";
import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import { useApiClient } from "@/shared/api/useApiClient";
import { closeSession } from "@/shared/session/sessionStore";
import { useSession } from "@/shared/session/useSession";

/** Returns undefined if the server does not tell. */
async function checkAccountExists(api: ApiClient): Promise<boolean | undefined> {
  try {
    await unwrapResponse(api.GET("/me"));
    return true;
  } catch (error) {
    return hasErrorCode(error, "unauthenticated") ? false : undefined;
  }
}

async function deleteAccount(api: ApiClient, sessionSignal: AbortSignal): Promise<void> {
  const previousStatus = getDeletionStatus();
  setDeletionStatus("sent");
  try {
    await unwrapResponse(api.DELETE("/me"));
  } catch (error) {
    if (!isTransientError(error)) {
      // A refusal, such as that of an expired token, proves that this call deleted nothing.
      setDeletionStatus(previousStatus);
      throw error;
    }
    const accountExists = await checkAccountExists(api);
    if (accountExists === false || sessionSignal.aborted) return;
    setDeletionStatus(accountExists ? "none" : "unknown");
    throw error;
  }
}

/** Deletes the account on the server. `useDeletedAccountCleanup` then clears this phone. */
export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const { signal } = useSession();

  return useMutation({
    mutationFn: () => deleteAccount(api, signal),
    onSuccess: closeSession,
    meta: { skipInvalidation: true },
  });
}
