// Asserts what `expo prebuild` would write. check-release-bundles provides the build's settings.
const assert = require("node:assert/strict");
const { execSync } = require("node:child_process");
const { test } = require("node:test");

function introspectConfig(settings = {}) {
  const options = { env: { ...process.env, ...settings }, encoding: "utf8", stdio: "pipe" };
  return JSON.parse(execSync("npx expo config --type introspect --json", options));
}

const { ios, android } = introspectConfig()._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test("an API_URL without https fails the build", () => {
  assert.throws(() => introspectConfig({ API_URL: "http://api.example.com" }));
});

test("iOS uses the scene life cycle", () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
});

test("iOS has the entitlement for universal links and none for APNs", () => {
  assert.deepEqual(ios.entitlements, {
    "com.apple.developer.associated-domains": ["applinks:links.example.com"],
  });
});

test("iOS declares only the background mode that the fetch uses", () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ["processing"]);
});

test("iOS asks only for the permissions that have an Italian text", () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  assert.deepEqual(keys.sort(), Object.keys(require("../src/assets/locales/it.json").ios).sort());
});

test("iOS refuses plain HTTP", () => {
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test("Android verifies the links to jobs and requests", () => {
  const filters = application.activity.flatMap((activity) => activity["intent-filter"] ?? []);
  const links = filters
    .filter((filter) => filter.$?.["android:autoVerify"] === "true")
    .flatMap((filter) => filter.data)
    .map(({ $ }) => `${$["android:scheme"]}://${$["android:host"]}${$["android:pathPrefix"]}`);

  assert.deepEqual(links, [
    "https://links.example.com/portal/jobs/",
    "https://links.example.com/portal/billing-requests/",
  ]);
});

test("Android keeps the app's data out of backups", () => {
  assert.equal(application.$["android:allowBackup"], "false");
});

test("Android removes the microphone and overlay permissions", () => {
  const removedPermissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(({ $ }) => $["android:name"]);

  assert.deepEqual(removedPermissions.sort(), [
    "android.permission.RECORD_AUDIO",
    "android.permission.SYSTEM_ALERT_WINDOW",
  ]);
});
