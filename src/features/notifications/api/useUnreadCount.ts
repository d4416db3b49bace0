import { useActivityQuery } from "./notificationQueries";

export function useUnreadCount(): number {
  return useActivityQuery().data?.unreadCount ?? 0;
}
