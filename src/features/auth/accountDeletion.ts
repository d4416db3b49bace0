import { useEffect } from "react";
import { z } from "zod";

import { i18n } from "@/shared/i18n/i18n";
import { useServices } from "@/shared/services/useServices";
import { endSession } from "@/shared/session/sessionStore";
import { createPersistedUserStore } from "@/shared/session/userStores";
import { showToast } from "@/shared/ui";

/**
 * "sent": DELETE /me is running or has succeeded. The server closes the WebSocket before it
 * responds, so the end of the session confirms the deletion.
 * "unknown": the call got no response, and the session can since have ended for another reason.
 */
type DeletionStatus = "none" | "sent" | "unknown";

const versionOneSchema = z.object({ isRequested: z.boolean() });

const useDeletionStore = createPersistedUserStore<{ status: DeletionStatus }>({
  name: "accountDeletion",
  version: 2,
  // A stored "sent" means that the app ended during the call.
  schema: z.object({ status: z.enum(["none", "unknown"]).catch("unknown") }),
  initialState: { status: "none" },
  migrate: (storedState) => ({
    status: versionOneSchema.safeParse(storedState).data?.isRequested ? "unknown" : "none",
  }),
});

export function getDeletionStatus(): DeletionStatus {
  return useDeletionStore.getState().status;
}

export function setDeletionStatus(status: DeletionStatus): void {
  useDeletionStore.setState({ status });
}

/** For the signed-out screens. Returns true while it removes a deleted account from this phone. */
export function useDeletedAccountCleanup(): boolean {
  const services = useServices();
  const status = useDeletionStore((state) => state.status);

  useEffect(() => {
    if (status === "sent") {
      endSession(services)
        .then(() => showToast({ message: i18n.t("settings.deletion.done") }))
        .catch(services.crashReporter.reportError);
    }
    if (status === "unknown") {
      setDeletionStatus("none");
      showToast({ message: i18n.t("settings.deletion.unconfirmed") });
    }
  }, [services, status]);

  return status === "sent";
}
