import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateUserMutation } from "@/features/auth/api/currentUser";
import { useNotificationPermission } from "@/features/notifications/useNotificationPermission";
import { useIsOnline } from "@/shared/api/useIsOnline";
import { useCurrentUser } from "@/shared/session/useSession";
import { SwitchRow, TonalIcon } from "@/shared/ui";

/** The switch moves at once, and moves back if the server refuses the change. */
export function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { permission, requestPermission } = useNotificationPermission();
  const updateUserMutation = useUpdateUserMutation();
  const pendingUpdate = updateUserMutation.isPending ? updateUserMutation.variables : {};
  const isEnabled = pendingUpdate.notificationsEnabled ?? user.notificationsEnabled;
  const enabledSubtitle = t(
    permission === "granted" ? "settings.notificationsOn" : "settings.notificationsEmailOnly",
  );

  function setNotificationsEnabled(notificationsEnabled: boolean): void {
    updateUserMutation.mutate({ notificationsEnabled });
    if (notificationsEnabled) requestPermission();
  }

  return (
    <SwitchRow
      title={t("settings.notifications")}
      subtitle={isEnabled ? enabledSubtitle : t("settings.notificationsOff")}
      leading={<TonalIcon icon="notifications-none" tone="neutral" />}
      checked={isEnabled}
      disabled={!isOnline}
      onChange={setNotificationsEnabled}
    />
  );
}
