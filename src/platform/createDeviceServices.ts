import { openSettings } from "expo-linking";

import type { AppConfig } from "@/shared/config/appConfig";
import type { AppServices } from "@/shared/services/AppServices";

import { deviceFileSharer } from "./deviceFileSharer";
import { createDeviceMediaServices } from "./media/createDeviceMediaServices";
import { createNetInfoConnectivityMonitor } from "./netInfoConnectivityMonitor";
import { createDeviceNotificationServices } from "./notifications/createDeviceNotificationServices";
import { secureTokenStore } from "./secureTokenStore";
import { createSentryCrashReporter } from "./sentryCrashReporter";

export function createDeviceServices({ apiUrl, sentryDsn }: AppConfig): AppServices {
  return {
    apiUrl,
    crashReporter: createSentryCrashReporter(sentryDsn),
    tokenStore: secureTokenStore,
    connectivityMonitor: createNetInfoConnectivityMonitor(),
    fileSharer: deviceFileSharer,
    systemSettings: { openAppSettings: openSettings },
    ...createDeviceMediaServices(),
    ...createDeviceNotificationServices(apiUrl, secureTokenStore),
  };
}
