import { defineConfig } from "@playwright/test";
import which from "which";

import {
  API_PORT,
  API_URL,
  INBOX_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
  SMTP_PORT,
} from "./e2e/support/ports";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "75%",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Rome",
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  projects: [
    // Drawing animations costs a fifth of the browser's CPU time. A test can turn them back on.
    { name: "e2e", use: { contextOptions: { reducedMotion: "reduce" } } },
    { name: "benchmark", testMatch: "benchmark/*.ts", workers: 1, timeout: 600_000 },
    {
      name: "screenshots-en-390",
      testMatch: "screenshots/*.ts",
      use: { deviceScaleFactor: 2 },
    },
    {
      name: "screenshots-it-320",
      testMatch: "screenshots/*.ts",
      use: { deviceScaleFactor: 2, locale: "it-IT", viewport: { width: 320, height: 693 } },
    },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev --temporary --api-port ${API_PORT} --smtp-port ${SMTP_PORT} --inbox-port ${INBOX_PORT}`,
      cwd: "server",
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx expo export --max-workers 2 --platform web dev && npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_DEV_API_PORT: String(API_PORT), EXPO_OFFLINE: "1" },
      url: PREVIEW_URL,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
