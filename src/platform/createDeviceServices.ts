import { openSettings } from "expo-linking";
import { Share } from "react-native";

import type { AppConfig } from "@/shared/config/appConfig";
import type { AppServices, CrashReporter } from "@/shared/services/AppServices";

import { deviceFileSharer } from "./deviceFileSharer";
import { deviceUrlOpener } from "./deviceUrlOpener";
import { createDeviceMediaServices } from "./media/createDeviceMediaServices";
import { createNetInfoConnectivityMonitor } from "./netInfoConnectivityMonitor";
import { createDeviceNotificationServices } from "./notifications/createDeviceNotificationServices";
import { secureTokenStore } from "./secureTokenStore";

export function createDeviceServices(
  addresses: Omit<AppConfig, "sentryDsn">,
  crashReporter: CrashReporter,
): AppServices {
  return {
    ...addresses,
    crashReporter,
    tokenStore: secureTokenStore,
    connectivityMonitor: createNetInfoConnectivityMonitor(),
    fileSharer: deviceFileSharer,
    textSharer: { shareText: (message) => Share.share({ message }) },
    urlOpener: deviceUrlOpener,
    systemSettings: { openAppSettings: openSettings },
    ...createDeviceMediaServices(),
    ...createDeviceNotificationServices(addresses.apiUrl, secureTokenStore),
  };
}
