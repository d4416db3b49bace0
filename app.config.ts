import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import englishPermissions from "./src/assets/locales/en.json";

// The config is evaluated without the app's bundler, so it cannot import the theme.
const BACKGROUND_COLOR = "#f0f4ff";
const PRIMARY_COLOR = "#0f766e";
const APPLICATION_ID = "app.benestare.mobile";

const config: ExpoConfig = {
  name: "Benestare",
  slug: "benestare",
  scheme: "benestare",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: PRIMARY_COLOR,
  icon: "./src/assets/icon.png",
  locales: { en: "./src/assets/locales/en.json", it: "./src/assets/locales/it.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // The offline cache holds customers' data, which must stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptive-icon.png",
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./src/assets/splash.png", imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: englishPermissions.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: englishPermissions.ios.NSCameraUsageDescription,
        microphonePermission: englishPermissions.ios.NSMicrophoneUsageDescription,
      },
    ],
    ["expo-notifications", { icon: "./src/assets/notification-icon.png", color: PRIMARY_COLOR }],
    ["expo-localization", { supportedLocales: ["en", "it"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-background-task",
    "expo-font",
    "expo-video",
  ],
  extra: {
    apiUrl: process.env.API_URL?.replace(/\/+$/, ""),
    sentryDsn: process.env.SENTRY_DSN || undefined,
  },
};

export default config;
