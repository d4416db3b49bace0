import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/shared/services/useServices";
import { useCurrentUser } from "@/shared/session/useSession";
import { InlineNotice, TextButton } from "@/shared/ui";

import { useNotificationPermission } from "../useNotificationPermission";

/** Shown when the Settings switch is on but the phone does not allow notifications. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const { notificationsEnabled } = useCurrentUser();
  const { permission, requestPermission } = useNotificationPermission();

  if (!notificationsEnabled || permission === "granted") return null;

  if (permission === "undetermined") {
    return (
      <InlineNotice
        tone="primary"
        icon="notifications-active"
        message={t("notifications.permission.undetermined")}
        action={
          <TextButton
            inline
            label={t("notifications.permission.allow")}
            onPress={requestPermission}
          />
        }
      />
    );
  }

  return (
    <InlineNotice
      tone="warning"
      icon="notifications-off"
      message={t("notifications.permission.denied")}
      action={
        <TextButton
          inline
          label={t("common.openSettings")}
          onPress={() => void systemSettings.openAppSettings()}
        />
      }
    />
  );
}
