import type { ConfigContext, ExpoConfig } from "expo/config";
import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";
import { z } from "zod";

import { expo as sharedConfig } from "./app.json";
import { version } from "./package.json";
import englishPermissions from "./src/assets/locales/en.json";

// The config is evaluated without the app's bundler, so it cannot import the theme.
const BACKGROUND_COLOR = sharedConfig.backgroundColor;
const PRIMARY_COLOR = "#0f766e";
const APPLICATION_ID = "app.benestare.mobile";
/** The stores require a higher number for each upload. */
const BUILD_NUMBER = 2;

/** The links in emails that open in the app. The server's association files list the same paths. */
const APP_LINK_PATH_PREFIXES = ["/portal/jobs/", "/portal/billing-requests/"];

const httpsUrlSchema = z.url({ protocol: /^https$/, error: "Expected an https URL" });
const serverUrlSchema = httpsUrlSchema.transform((url) => url.replace(/\/+$/, ""));
const buildSettingsSchema = z.object({
  API_URL: serverUrlSchema,
  PUBLIC_URL: serverUrlSchema,
  PRIVACY_POLICY_URL: httpsUrlSchema,
  SUPPORT_EMAIL: z.email("Expected an email address"),
  SENTRY_DSN: z.url().optional(),
});

/** Throws for an invalid setting, which fails the build instead of the app's launch. */
function readBuildSettings(): z.infer<typeof buildSettingsSchema> {
  const { data, error } = buildSettingsSchema.safeParse({
    ...process.env,
    PUBLIC_URL: process.env.PUBLIC_URL || process.env.API_URL,
    SENTRY_DSN: process.env.SENTRY_DSN || undefined,
  });
  if (data) return data;
  throw new Error(`Invalid build settings; see .env.example.\n${z.prettifyError(error)}`);
}

const settings = readBuildSettings();
const appLinkHost = new URL(settings.PUBLIC_URL).hostname;

// This plugin uploads source maps during the build, which fails without the token.
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : [];

/** What a native build adds to app.json, which the dev entry point shares. */
const releaseConfig: Partial<ExpoConfig> = {
  version,
  platforms: ["ios", "android"],
  primaryColor: PRIMARY_COLOR,
  icon: "./src/assets/icon.png",
  locales: { en: "./src/assets/locales/en.json", it: "./src/assets/locales/it.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: [`applinks:${appLinkHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The share sheet's "Save Image" ends the app without this key.
      NSPhotoLibraryAddUsageDescription: englishPermissions.ios.NSPhotoLibraryAddUsageDescription,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The offline cache holds customers' data, which must stay out of cloud backups.
    allowBackup: false,
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({
          scheme: "https",
          host: appLinkHost,
          pathPrefix,
        })),
      },
    ],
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
    // iOS 27 stops an app at launch unless it uses the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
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
    apiUrl: settings.API_URL,
    publicUrl: settings.PUBLIC_URL,
    privacyPolicyUrl: settings.PRIVACY_POLICY_URL,
    supportEmail: settings.SUPPORT_EMAIL,
    sentryDsn: settings.SENTRY_DSN,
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
export default function buildConfig({ config }: ConfigContext): ExpoConfig {
  const { name, slug } = sharedConfig;
  return limitBackgroundModes(removePushEntitlement({ ...config, ...releaseConfig, name, slug }));
}
