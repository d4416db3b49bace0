import { useCallback, useEffect } from "react";

import type { NotificationPermission } from "@/shared/services/notifications";
import { useServices } from "@/shared/services/useServices";
import { createUserStore } from "@/shared/session/userStores";

import { useIsForeground } from "./useIsForeground";

interface NotificationPermissionControls {
  permission: NotificationPermission;
  /** Shows the system prompt if `permission` is "undetermined". */
  requestPermission: () => void;
}

// "granted" until the phone answers, so that no warning flashes.
const usePermissionStore = createUserStore<{ permission: NotificationPermission }>({
  permission: "granted",
});

function setPermission(permission: NotificationPermission): void {
  usePermissionStore.setState({ permission });
}

export function useNotificationPermission(): NotificationPermissionControls {
  const { notificationPresenter, crashReporter } = useServices();
  const permission = usePermissionStore((state) => state.permission);
  const isForeground = useIsForeground();

  // The user can change the permission in the phone's settings while the app is in the background.
  useEffect(() => {
    if (!isForeground) return;
    notificationPresenter.getPermission().then(setPermission).catch(crashReporter.reportError);
  }, [isForeground, notificationPresenter, crashReporter]);

  const requestPermission = useCallback(() => {
    notificationPresenter.requestPermission().then(setPermission).catch(crashReporter.reportError);
  }, [notificationPresenter, crashReporter]);

  return { permission, requestPermission };
}
