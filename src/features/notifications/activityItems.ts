import { isToday } from "date-fns/isToday";

import type { NotificationRead } from "@/shared/api/schema.generated";
import { parseDate } from "@/shared/utils/dates";

type SectionName = "today" | "earlier";

export type ActivityItem =
  | { type: "header"; key: SectionName }
  | { type: "row"; key: string; notification: NotificationRead; isFirst: boolean; isLast: boolean };

function isCreatedToday(notification: NotificationRead): boolean {
  return isToday(parseDate(notification.createdAt));
}

function buildSection(name: SectionName, notifications: NotificationRead[]): ActivityItem[] {
  if (notifications.length === 0) return [];
  const rows = notifications.map<ActivityItem>((notification, index) => ({
    type: "row",
    key: notification.id,
    notification,
    isFirst: index === 0,
    isLast: index === notifications.length - 1,
  }));
  return [{ type: "header", key: name }, ...rows];
}

/** Returns the "Today" and "Earlier" sections as one flat list. */
export function buildActivityItems(notifications: NotificationRead[]): ActivityItem[] {
  const todayNotifications = notifications.filter(isCreatedToday);
  const earlierNotifications = notifications.filter((item) => !isCreatedToday(item));
  return [
    ...buildSection("today", todayNotifications),
    ...buildSection("earlier", earlierNotifications),
  ];
}
