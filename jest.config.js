const expoPreset = require("jest-expo/jest-preset");

// Date tests depend on the device's time zone.
process.env.TZ = "Europe/Rome";

// Prefixes of the packages that ship untranspiled code.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@sentry/react-native",
  "@shopify/flash-list",
  "@open-draft",
  "color",
  "openapi-msw",
  "react-error-boundary",
  "rettime",
  "until-async",
];

const projectConfig = {
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@(dev|test)/(.*)$": "<rootDir>/$1/$2",
  },
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/.+/lib/commonjs/.+\\.js$",
  ],
  // Reading a global is slow in Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: ["Array", "Error", "JSON", "Map", "Math", "Object", "Set", "String"],
  setupFilesAfterEnv: ["<rootDir>/test/mockNativeModules.ts", "<rootDir>/test/setup.ts"],
};

module.exports = {
  projects: [
    {
      ...projectConfig,
      displayName: "ios",
      preset: "jest-expo",
      roots: ["<rootDir>/src", "<rootDir>/dev"],
    },
    {
      ...projectConfig,
      displayName: "android",
      preset: "jest-expo/android",
      roots: ["<rootDir>/src/platform"],
    },
  ],
  testTimeout: 120_000,
};
