import { useEffect } from "react";
import { z } from "zod";

import { useProjectsQuery } from "@/features/projects/api/projectQueries";
import { createPersistedUserStore } from "@/shared/session/userStores";
import { useCurrentUser } from "@/shared/session/useSession";

import { useNotificationPermission } from "./useNotificationPermission";

const promptStore = createPersistedUserStore({
  name: "notificationPrompt",
  version: 1,
  schema: z.object({ wasShown: z.boolean() }),
  initialState: { wasShown: false },
});

/** Asks for the permission once, when the user first has a project that could notify them. */
export function useFirstPermissionPrompt(): void {
  const { notificationsEnabled } = useCurrentUser();
  const { data: projects = [] } = useProjectsQuery();
  const { permission, requestPermission } = useNotificationPermission();
  const shouldPrompt = permission === "undetermined" && notificationsEnabled && projects.length > 0;

  useEffect(() => {
    if (!shouldPrompt || promptStore.getState().wasShown) return;
    promptStore.setState({ wasShown: true });
    requestPermission();
  }, [shouldPrompt, requestPermission]);
}
