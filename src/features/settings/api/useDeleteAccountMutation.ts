import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAccountDeletionStore } from "@/features/auth/accountDeletion";
import { isTransientError } from "@/shared/api/ApiError";
import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import { useApiClient } from "@/shared/api/useApiClient";
import { closeSession } from "@/shared/session/sessionStore";

async function deleteAccount(api: ApiClient): Promise<void> {
  const previousState = useAccountDeletionStore.getState();
  useAccountDeletionStore.setState({ isRequested: true });
  try {
    await unwrapResponse(api.DELETE("/me"));
  } catch (error) {
    // A refusal, such as that of an expired token, proves that this request deleted nothing.
    if (!isTransientError(error)) useAccountDeletionStore.setState(previousState);
    throw error;
  }
}

/** Deletes the account on the server. `useDeletedAccountCleanup` then clears this phone. */
export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const api = useApiClient();

  return useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess: closeSession,
    meta: { skipInvalidation: true },
  });
}
