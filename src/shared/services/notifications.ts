import type { ServerFrame } from "@/shared/api/frames";
import type { NotificationRead } from "@/shared/api/schema.generated";

/** "unauthenticated" means that the server refused the session token. */
export type PushMessage = ServerFrame | { type: "unauthenticated" };

export type PushMessageHandler = (message: PushMessage) => void;

export interface PushGateway {
  /** Ties the installation's `token` to the session and stays connected. A new call reconnects. */
  register: (token: string) => void;
  unregister: () => void;
  /** Returns the unsubscribe function. */
  onMessage: (handler: PushMessageHandler) => () => void;
}

/** "undetermined" means that the system prompt can be shown; "denied" needs the phone's settings. */
export type NotificationPermission = "granted" | "undetermined" | "denied";

/** The fields that a tap on a notification needs. */
export interface NotificationTarget {
  id: string;
  kind?: string;
  projectId?: string;
  jobId?: string | null;
  billingRequestId?: string | null;
  invoiceId?: string | null;
}

/** The phone's own notifications, shown outside the app. */
export interface NotificationPresenter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Does nothing without permission. */
  presentNotification: (notification: NotificationRead) => Promise<void>;
  dismissNotifications: (notificationIds: string[]) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  /** Also reports the tap that started the app, once. Returns the unsubscribe function. */
  onTap: (handler: (target: NotificationTarget) => void) => () => void;
}

/** Presents missed notifications while the app is closed, when the operating system allows. */
export interface BackgroundFetcher {
  enableFetch: () => Promise<void>;
  disableFetch: () => Promise<void>;
}

export interface NotificationServices {
  pushGateway: PushGateway;
  notificationPresenter: NotificationPresenter;
  backgroundFetcher: BackgroundFetcher;
}
