import { registerApp } from "@/app/registerApp";
import { createDeviceServices } from "@/platform/createDeviceServices";
import type { AppServices } from "@/shared/services/AppServices";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { addDevPushMenu } from "./addDevPushMenu";
import { createPreviewServices } from "./preview/createPreviewServices";
import { emulatePhoneInputs } from "./preview/emulatePhoneInputs";

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? "8000";

/** The dev API runs on the machine that serves the bundle. */
function createDevServices(): AppServices {
  if (Platform.OS === "web") {
    emulatePhoneInputs();
    return createPreviewServices(`http://${window.location.hostname}:${API_PORT}`);
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createDeviceServices({ apiUrl: `http://${hostname}:${API_PORT}` });
}

registerApp(addDevPushMenu(createDevServices()));
