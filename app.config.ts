import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";

import { version } from "./package.json";
import englishPermissions from "./src/assets/locales/en.json";

// The config is evaluated without the app's bundler, so it cannot import the theme.
const BACKGROUND_COLOR = "#f0f4ff";
const PRIMARY_COLOR = "#0f766e";
const APPLICATION_ID = "app.benestare.mobile";
/** The stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

// This plugin uploads source maps during the build, which fails without the token.
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : [];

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
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The offline cache holds customers' data, which must stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptive-icon.png",
      monochromeImage: "./src/assets/monochrome-icon.png",
      backgroundColor: PRIMARY_COLOR,
    },
    // The system's camera app records videos, so this app needs no microphone on Android.
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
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
    ...sentryPlugins,
  ],
  extra: {
    apiUrl: process.env.API_URL?.replace(/\/+$/, ""),
    privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
    supportEmail: process.env.SUPPORT_EMAIL,
    sentryDsn: process.env.SENTRY_DSN || undefined,
  },
};

/** expo-notifications adds the entitlement for APNs, but every notification is a local one. */
const removePushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

/** expo-task-manager adds the mode "fetch", but expo-background-task uses only "processing". */
const limitBackgroundModes: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ["processing"];
    return modConfig;
  });

// Mods run in reverse order of registration, so these run after those of `plugins`.
export default limitBackgroundModes(removePushEntitlement(config));
