import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HeaderCard, IconButton, showToast } from "@/shared/ui";

import { useMarkRead } from "../api/useMarkRead";

interface ActivityHeaderProps {
  /** Undefined until the list has loaded. */
  unreadCount: number | undefined;
}

export function ActivityHeader({ unreadCount }: ActivityHeaderProps): ReactElement {
  const { t } = useTranslation();
  const markRead = useMarkRead();

  function markAllRead(): void {
    markRead({});
    showToast({ message: t("notifications.markedAllRead") });
  }

  if (!unreadCount) {
    const subtitle = unreadCount === 0 ? t("notifications.allRead") : null;
    return <HeaderCard leading="logo" title={t("tabs.activity")} subtitle={subtitle} />;
  }

  return (
    <HeaderCard
      leading="logo"
      title={t("tabs.activity")}
      subtitle={t("notifications.unreadCount", { count: unreadCount })}
      actions={
        <IconButton icon="done-all" label={t("notifications.markAllRead")} onPress={markAllRead} />
      }
    />
  );
}
