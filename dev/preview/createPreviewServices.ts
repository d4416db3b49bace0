import type { AppConfig } from "@/shared/config/appConfig";
import type { AppServices, ConnectivityMonitor, FileSharer } from "@/shared/services/AppServices";

import { browserTokenStore } from "./browserTokenStore";
import { createPreviewNotificationServices } from "./createPreviewNotificationServices";
import { createPreviewMediaServices } from "./media/createPreviewMediaServices";

// `navigator.onLine` is false on a host with only a loopback interface, so only events count.
const browserConnectivityMonitor: ConnectivityMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener("online", () => listener(true), { signal: subscription.signal });
    window.addEventListener("offline", () => listener(false), { signal: subscription.signal });
    listener(true);
    return () => subscription.abort();
  },
};

const downloadFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};

async function openTab(url: string): Promise<void> {
  window.open(url, "_blank", "noopener");
}

/** Stand-ins for the services that a browser lacks. */
export function createPreviewServices(config: AppConfig): AppServices {
  return {
    ...config,
    tokenStore: browserTokenStore,
    connectivityMonitor: browserConnectivityMonitor,
    // The browser then treats a crash as an uncaught error, which fails a Playwright test.
    crashReporter: { reportError: (error) => window.reportError(error) },
    fileSharer: downloadFileSharer,
    textSharer: { shareText: async (text) => console.info(`shareText: ${text}`) },
    urlOpener: { openUrl: openTab, openInBrowser: openTab },
    systemSettings: { openAppSettings: async () => console.info("openAppSettings was called") },
    ...createPreviewMediaServices(),
    ...createPreviewNotificationServices(config.apiUrl),
  };
}
