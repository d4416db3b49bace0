import { registerApp } from "@/app/registerApp";
import { createDeviceServices } from "@/platform/createDeviceServices";
import type { AppConfig } from "@/shared/config/appConfig";
import type { AppServices } from "@/shared/services/AppServices";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { addDevPushMenu } from "./addDevPushMenu";
import { createPreviewServices } from "./preview/createPreviewServices";
import { emulatePhoneInputs } from "./preview/emulatePhoneInputs";

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? "8000";

function buildDevConfig(hostname: string): AppConfig {
  const apiUrl = `http://${hostname}:${API_PORT}`;
  return {
    apiUrl,
    publicUrl: apiUrl,
    privacyPolicyUrl: "https://example.com/privacy",
    supportEmail: "support@example.com",
  };
}

/** The dev API runs on the machine that serves the bundle. */
function createDevServices(): AppServices {
  if (Platform.OS === "web") {
    emulatePhoneInputs();
    return createPreviewServices(buildDevConfig(window.location.hostname));
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createDeviceServices(buildDevConfig(hostname), { reportError: console.error });
}

registerApp(addDevPushMenu(createDevServices()));
