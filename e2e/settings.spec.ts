import type { Page } from "@playwright/test";

import { unwrapResponse } from "@/shared/api/client";

import { createDoneJobs } from "./support/api";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";

async function deleteAccount(settingsPage: Page) {
  await settingsPage.getByRole("button", { name: "Delete account" }).click();
  await settingsPage.getByRole("button", { name: "Delete my account" }).click();
  await settingsPage.getByText("Your account was deleted.").waitFor();
}

test("choosing Italian translates the app and is saved in the account", async ({
  openApp,
  provider,
}) => {
  const page = await openApp(provider, "/settings");

  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Italiano" }).click();

  await expect(page.getByRole("tab", { name: "Impostazioni" })).toBeVisible();
  await expect
    .poll(() => unwrapResponse(provider.api.GET("/me")))
    .toMatchObject({ language: "it" });
});

test("choosing Italian reformats the amounts of an open screen", async ({
  openApp,
  provider,
  project,
}) => {
  await createDoneJobs(provider, project);
  const page = await openApp(provider);
  await page.getByText("€1,040.00").first().waitFor();

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Italiano" }).click();
  await page.getByRole("tab", { name: "Home" }).click();

  await expect(page.getByText("1.040,00").first()).toBeVisible();
});

test("signing out revokes the session token", async ({ openApp, provider }) => {
  const page = await openApp(provider, "/settings");

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await expect.poll(async () => (await provider.api.GET("/me")).response.status).toBe(401);
});

test("deleting an account removes its projects for their customers", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  await createDoneJobs(provider, project);
  const page = await openApp(provider, "/settings");

  await deleteAccount(page);

  expect(await unwrapResponse(customer.api.GET("/projects"))).toEqual([]);
});

test("deleting an account leaves its address nowhere on the phone", async ({
  openApp,
  provider,
}) => {
  const page = await openApp(provider, "/settings");

  await deleteAccount(page);

  await expect(page.getByRole("textbox", { name: "Email" })).toBeEmpty();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    provider.user.email,
  );
});

test("the address of a deleted account signs in to a new account", async ({
  openApp,
  provider,
}) => {
  const page = await openApp(provider, "/settings");
  await deleteAccount(page);

  await signInWithCode(page, provider.user.email);

  await expect(page.getByRole("heading", { name: "Welcome" })).toBeVisible();
});
