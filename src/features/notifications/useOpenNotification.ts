import { NavigationContainerRefContext, StackActions } from "@react-navigation/native";
import { use, useCallback } from "react";

import type { NotificationTarget } from "@/shared/services/notifications";

import { useMarkRead } from "./api/useMarkRead";
import { getTargetRoute, isTargetOpen } from "./notificationRoutes";

/** Returns a function that marks a notification read and opens its job, request or invoice. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = use(NavigationContainerRefContext);
  const markRead = useMarkRead();

  return useCallback(
    (target) => {
      markRead({ ids: [target.id] });
      const route = getTargetRoute(target);
      if (!route || isTargetOpen(target, navigation?.getCurrentRoute())) return;
      // `navigate` would reuse the open screen of another job, with the comment being typed there.
      navigation?.dispatch(StackActions.push(route.name, route.params));
    },
    [navigation, markRead],
  );
}
