import type { NotificationRead } from "@/shared/api/schema.generated";
import type {
  NotificationPermission,
  NotificationPresenter,
  NotificationTarget,
} from "@/shared/services/notifications";

/** Keeps the presented notifications in a list and fires taps on demand. */
export class FakeNotificationPresenter implements NotificationPresenter {
  permission: NotificationPermission = "granted";
  /** What the user chooses in the system prompt. */
  promptResult: NotificationPermission = "granted";
  promptCount = 0;
  presentedNotifications: NotificationRead[] = [];
  /** The notification whose tap started the app. */
  launchTarget: NotificationTarget | null = null;
  private readonly tapHandlers = new Set<(target: NotificationTarget) => void>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === "undetermined") {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async presentNotification(notification: NotificationRead): Promise<void> {
    if (this.permission === "granted") this.presentedNotifications.push(notification);
  }

  async dismissNotifications(notificationIds: string[]): Promise<void> {
    this.presentedNotifications = this.presentedNotifications.filter(
      ({ id }) => !notificationIds.includes(id),
    );
  }

  async dismissAllNotifications(): Promise<void> {
    this.presentedNotifications = [];
  }

  onTap(handler: (target: NotificationTarget) => void): () => void {
    this.tapHandlers.add(handler);
    if (this.launchTarget) handler(this.launchTarget);
    this.launchTarget = null;
    return () => void this.tapHandlers.delete(handler);
  }

  fireTap(target: NotificationTarget): void {
    this.tapHandlers.forEach((handler) => handler(target));
  }
}
