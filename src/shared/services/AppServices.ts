import type { MediaServices } from "./media";
import type { NotificationServices } from "./notifications";

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface ConnectivityMonitor {
  /** Calls `listener` with the current state and at each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface FileSharer {
  /** Opens the system's share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
}

export interface TextSharer {
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<unknown>;
}

export interface UrlOpener {
  /** Opens an https:, mailto: or tel: URL outside the app. Rejects if no app handles it. */
  openUrl: (url: string) => Promise<unknown>;
  /** For an https: URL that `openUrl` would hand back to this app. */
  openInBrowser: (url: string) => Promise<unknown>;
}

export interface SystemSettings {
  /** Opens this app's page in the phone's settings. */
  openAppSettings: () => Promise<void>;
}

/** Everything that an entry point hands to the app. */
export interface AppServices extends MediaServices, NotificationServices {
  apiUrl: string;
  /** The address of the pages that emails link to. */
  publicUrl: string;
  privacyPolicyUrl: string;
  supportEmail: string;
  tokenStore: TokenStore;
  connectivityMonitor: ConnectivityMonitor;
  crashReporter: CrashReporter;
  fileSharer: FileSharer;
  textSharer: TextSharer;
  urlOpener: UrlOpener;
  systemSettings: SystemSettings;
}
