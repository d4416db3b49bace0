import { openSettings, openURL } from "expo-linking";
import { Share } from "react-native";

import type { AppConfig } from "@/shared/config/appConfig";
import type { AppServices } from "@/shared/services/AppServices";

import { deviceFileSharer } from "./deviceFileSharer";
import { createDeviceMediaServices } from "./media/createDeviceMediaServices";
import { createNetInfoConnectivityMonitor } from "./netInfoConnectivityMonitor";
import { createDeviceNotificationServices } from "./notifications/createDeviceNotificationServices";
import { secureTokenStore } from "./secureTokenStore";
import { createSentryCrashReporter } from "./sentryCrashReporter";

export function createDeviceServices({
  apiUrl,
  privacyPolicyUrl,
  supportEmail,
  sentryDsn,
}: AppConfig): AppServices {
  return {
    apiUrl,
    privacyPolicyUrl,
    supportEmail,
    crashReporter: createSentryCrashReporter(sentryDsn),
    tokenStore: secureTokenStore,
    connectivityMonitor: createNetInfoConnectivityMonitor(),
    fileSharer: deviceFileSharer,
    textSharer: { shareText: (message) => Share.share({ message }) },
    urlOpener: { openUrl: openURL },
    systemSettings: { openAppSettings: openSettings },
    ...createDeviceMediaServices(),
    ...createDeviceNotificationServices(apiUrl, secureTokenStore),
  };
}
