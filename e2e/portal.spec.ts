import type { Page } from "@playwright/test";

import {
  buildUniqueEmail,
  createBillingRequest,
  createDoneJobs,
  createProject,
  inviteMember,
} from "./support/api";
import { expect, getVisibleText, test } from "./support/fixtures";
import { buildEmailUrl, type Email, extractFirstLink, waitForEmail } from "./support/inbox";

async function followEmailLink(inboxPage: Page, email: Email, linkName: string) {
  await inboxPage.goto(buildEmailUrl(email));
  const openedPage = inboxPage.context().waitForEvent("page");
  await inboxPage.getByRole("link", { name: linkName }).click();
  return openedPage;
}

test("a customer who never signs in goes from the invite to a reduced approval", async ({
  browser,
  openApp,
  provider,
  t,
}) => {
  const address = buildUniqueEmail("Giulia");
  const project = await createProject(provider);
  await inviteMember(provider, project, address);
  const request = await createBillingRequest(
    provider,
    project,
    await createDoneJobs(provider, project),
  );
  const providerPage = await openApp(provider, `/billing-requests/${request.id}`);
  await expect(getVisibleText(providerPage, "Video intercom")).toBeVisible();
  const inboxPage = await browser.newPage({ javaScriptEnabled: false });

  const invite = await waitForEmail(address, "/portal/invites/");
  const invitePage = await followEmailLink(inboxPage, invite, "Join the project");
  await invitePage.getByLabel("Your name").fill("Giulia Conti");
  await invitePage.getByRole("button", { name: "Follow by email" }).click();

  const requestEmail = await waitForEmail(address, `${request.id}?token=`);
  const requestPage = await followEmailLink(inboxPage, requestEmail, "Review and answer");
  await requestPage.getByRole("checkbox", { name: "Video intercom" }).uncheck();
  await requestPage.getByRole("button", { name: "Continue" }).click();
  await requestPage.getByRole("button", { name: "Approve €500.00" }).click();

  await expect(requestPage.getByRole("heading", { name: "Approved in part" })).toBeVisible();
  await expect(getVisibleText(providerPage, t("billing.request.titles.modified"))).toBeVisible();
  await inboxPage.close();
});

test("a request can be reduced and approved by keyboard", async ({
  page,
  provider,
  customer,
  project,
}) => {
  const request = await createBillingRequest(
    provider,
    project,
    await createDoneJobs(provider, project),
  );
  await page.goto(extractFirstLink(await waitForEmail(customer.user.email, request.id)));

  for (const key of ["Tab", "Space", "Enter"]) await page.keyboard.press(key);
  await expect(page.getByRole("heading", { name: "Approve 2 of 3 jobs?" })).toBeVisible();
  for (const key of ["Tab", "Tab", "Enter"]) await page.keyboard.press(key);

  await expect(page.getByRole("heading", { name: "Approved in part" })).toBeVisible();
});
