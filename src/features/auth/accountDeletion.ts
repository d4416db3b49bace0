// The response to DELETE /me can be lost, or aborted because the server closes the WebSocket first.
// So the request is recorded, and the end of the session confirms the deletion.
import { useEffect } from "react";
import { z } from "zod";

import { i18n } from "@/shared/i18n/i18n";
import { useServices } from "@/shared/services/useServices";
import { endSession } from "@/shared/session/sessionStore";
import { createPersistedUserStore } from "@/shared/session/userStores";
import { showToast } from "@/shared/ui";

export const useAccountDeletionStore = createPersistedUserStore({
  name: "accountDeletion",
  version: 1,
  schema: z.object({ isRequested: z.boolean() }),
  initialState: { isRequested: false },
});

/** For the signed-out screens. Removes the data of a deleted account from this phone. */
export function useDeletedAccountCleanup(): void {
  const services = useServices();

  useEffect(() => {
    if (!useAccountDeletionStore.getState().isRequested) return;
    endSession(services)
      .then(() => showToast({ message: i18n.t("settings.deletion.done") }))
      .catch(services.crashReporter.reportError);
  }, [services]);
}
