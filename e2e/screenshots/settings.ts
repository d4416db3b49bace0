import { QUERY_CACHE_STORAGE_KEY } from "@/shared/session/storageKeys";

import { createDoneJobs, createJob, createProject, inviteMember } from "../support/api";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { LONGEST_DISPLAY_NAME } from "../support/longestTexts";
import { API_URL } from "../support/ports";
import { recordSocketFrames } from "../support/sockets";

test("settings and their sheets", async ({ openApp, provider, t }) => {
  const page = await openApp(provider, "/settings");
  await page.getByRole("switch").waitFor();
  await captureScreen(page, "settings");

  await page.getByRole("button", { name: t("settings.language") }).tap();
  await captureScreen(page, "settings-language");

  await page.getByRole("button", { name: t("ui.close") }).tap();
  await page.getByRole("button", { name: t("auth.displayName") }).tap();
  await captureScreen(page, "settings-name");

  await page.getByRole("textbox").fill(`${LONGEST_DISPLAY_NAME} Jr`);
  await page.getByRole("textbox").press("Enter");
  await captureScreen(page, "settings-name-invalid");

  await page.getByRole("textbox").fill(LONGEST_DISPLAY_NAME);
  await page.getByRole("button", { name: t("common.save") }).tap();
  await page.getByText(t("settings.displayNameSaved")).waitFor();
  await captureScreen(page, "settings-name-longest");

  await page.getByRole("switch").tap();
  await page.getByRole("button", { name: t("settings.signOut.action") }).tap();
  await captureScreen(page, "settings-sign-out");
});

test("phone number", async ({ openApp, provider, t }) => {
  const page = await openApp(provider, "/settings");
  await page.getByRole("button", { name: t("settings.phone.label") }).tap();
  await captureScreen(page, "settings-phone");

  await page.getByRole("textbox").fill("333");
  await page.getByRole("textbox").press("Enter");
  await page.getByText(t("settings.phone.invalid")).waitFor();
  await captureScreen(page, "settings-phone-invalid");

  await page.getByRole("textbox").fill("+39 333 123 4567");
  await page.getByRole("textbox").press("Enter");
  await page.getByText(t("settings.phone.saved")).waitFor();
  await captureScreen(page, "settings-phone-saved");
});

test("notification settings", async ({ openApp, provider, t }) => {
  const page = await openApp(provider, "/settings?notificationPermission=denied");
  await page.getByRole("button", { name: t("common.openSettings") }).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-notifications-denied");

  await page.goto("/settings?notificationPermission=undetermined");
  await page.getByText(t("notifications.permission.undetermined")).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-notifications-undetermined");

  await page.getByRole("switch").tap();
  await captureScreen(page, "settings-notifications-off");
});

test("signing out offline with a queued comment", async ({ openApp, provider, project, t }) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, `/jobs/${job.id}`);
  await page.getByRole("textbox").fill("I’ll be there at nine.");
  await page.context().setOffline(true);
  await page.getByRole("button", { name: t("comments.send") }).tap();
  await page.getByRole("button", { name: t("ui.back") }).tap();
  await page.getByRole("tab", { name: t("tabs.settings") }).tap();
  await captureScreen(page, "settings-offline");

  await page.getByRole("button", { name: t("settings.signOut.action") }).tap();
  await captureScreen(page, "settings-sign-out-warning");
});

test("account deletion", async ({ openApp, provider, customer, project, t }) => {
  await createDoneJobs(provider, project);
  await inviteMember(customer, await createProject(customer), provider.user.email);
  const page = await openApp(provider, "/settings");
  await page.getByRole("button", { name: t("settings.deletion.action") }).tap();
  await page.getByText(t("settings.deletion.profile")).waitFor();
  await captureScreen(page, "settings-deletion");

  await page.getByRole("button", { name: t("settings.deletion.confirm") }).tap();
  await page.getByText(t("settings.deletion.done")).waitFor();
  await captureScreen(page, "settings-deletion-done");
});

test("account deletion without its counts", async ({ openApp, provider, t }) => {
  const page = await openApp(provider, "/settings");
  await page.addInitScript((key) => localStorage.removeItem(key), QUERY_CACHE_STORAGE_KEY);
  const deleteRow = page.getByRole("button", { name: t("settings.deletion.action") });

  await page.route(`${API_URL}/projects`, () => undefined);
  await page.reload();
  await deleteRow.tap();
  await captureScreen(page, "settings-deletion-loading");

  await page.route(`${API_URL}/projects`, (route) => route.abort());
  await recordSocketFrames(page);
  await deleteRow.tap();
  await page.getByText(t("settings.deletion.countsFailed")).waitFor();
  await captureScreen(page, "settings-deletion-error");
});
