import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { createApiClient, unwrapResponse } from "@/shared/api/client";
import { useServices } from "@/shared/services/useServices";
import { endSession } from "@/shared/session/sessionStore";
import { useSession } from "@/shared/session/useSession";
import { showToast } from "@/shared/ui";

/** Deletes the account on the server, then all of its data on this phone. */
export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { apiUrl, tokenStore } = useServices();
  const { token } = useSession();

  return useMutation({
    // The server closes the WebSocket before it responds, which expires the session and aborts the
    // session's client. With a client of its own, this call still gets its response.
    mutationFn: () => unwrapResponse(createApiClient({ apiUrl, token }).DELETE("/me")),
    onSuccess: async () => {
      await endSession(tokenStore);
      showToast({ message: t("settings.deletion.done") });
    },
    meta: { skipInvalidation: true },
  });
}
