import type { ReactElement } from "react";

import { useIsModalOpen } from "@/shared/ui";

import { useBannerNotification } from "../useBannerNotification";
import { useFirstPermissionPrompt } from "../useFirstPermissionPrompt";
import { useLiveUpdates } from "../useLiveUpdates";
import { useLocalNotifications } from "../useLocalNotifications";
import { useOpenNotification } from "../useOpenNotification";
import { usePushRegistration } from "../usePushRegistration";
import { NotificationBanner } from "./NotificationBanner";

/** Runs pushes and live updates for the session, and draws the banner above every screen. */
export function NotificationHost(): ReactElement | null {
  usePushRegistration();
  useLiveUpdates();
  useLocalNotifications();
  useFirstPermissionPrompt();
  const { notification, dismissBanner } = useBannerNotification();
  const openNotification = useOpenNotification();
  const isModalOpen = useIsModalOpen();

  // The banner waits for an open sheet, whose Close button can be at any height.
  if (!notification || isModalOpen) return null;

  return (
    <NotificationBanner
      key={notification.id}
      notification={notification}
      onDismiss={dismissBanner}
      onPress={() => {
        dismissBanner();
        openNotification(notification);
      }}
    />
  );
}
