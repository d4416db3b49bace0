import type { Page } from "@playwright/test";

import { buildUniqueEmail } from "./support/api";
import { expect, getVisibleText, tapButton, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";

async function signUp(page: Page, email: string, displayName: string) {
  await signInWithCode(page, email);
  await page.getByLabel("Display name").fill(displayName);
  await tapButton(page, "Continue");
}

async function postAndCompleteJob(feedPage: Page, title: string, amount: string) {
  await tapButton(feedPage, "New job");
  await feedPage.getByRole("textbox", { name: "Title" }).fill(title);
  await feedPage.getByRole("textbox", { name: "Amount, before VAT" }).fill(amount);
  await tapButton(feedPage, "Publish job");
  await feedPage.getByRole("button", { name: title }).first().tap();
  await tapButton(feedPage, "Mark as done");
  await getVisibleText(feedPage, "Marked as done by you").waitFor();
  await tapButton(feedPage, "Back");
}

test("two new users go from sign-in to a linked invoice", async ({ openApp }) => {
  const customerEmail = buildUniqueEmail("Giulia Conti");
  const providerPage = await openApp(null);
  const customerPage = await openApp(null);

  await test.step("the provider creates a project and invites the customer", async () => {
    await signUp(providerPage, buildUniqueEmail("Marco Ferri"), "Marco Ferri");
    await tapButton(providerPage, "New project");
    await providerPage.getByLabel("Project name").fill("Via Roma flat");
    await tapButton(providerPage, "Create project");
    await tapButton(providerPage, "Invite a customer");
    await providerPage.getByRole("textbox", { name: "Invite a customer" }).fill(customerEmail);
    await tapButton(providerPage, "Send invite");
    await getVisibleText(providerPage, "Invited").waitFor();
    await tapButton(providerPage, "Back");
    await signUp(customerPage, customerEmail, "Giulia Conti");
  });

  await test.step("the provider completes three jobs and asks permission", async () => {
    await postAndCompleteJob(providerPage, "Kitchen pendant lights", "320");
    await postAndCompleteJob(providerPage, "Three worktop sockets", "180,00");
    await postAndCompleteJob(providerPage, "Video intercom", "€ 540");
    await tapButton(providerPage, "To invoice");
    await tapButton(providerPage, "Select all");
    await tapButton(providerPage, "Ask permission");
    await tapButton(providerPage, "Send request");
  });

  await test.step("the customer unchecks one job", async () => {
    await tapButton(customerPage, "Review request");
    await customerPage.getByRole("checkbox", { name: "Video intercom" }).tap();
    await tapButton(customerPage, "Send reduced list");
    await tapButton(customerPage, "Send");
  });

  await test.step("the provider links the invoice", async () => {
    await tapButton(providerPage, "Back");
    await tapButton(providerPage, "Back");
    await providerPage.getByRole("tab", { name: "Invoicing" }).tap();
    await tapButton(providerPage, "Link invoice");
    await providerPage.getByLabel("Invoice number").fill("2025/041");
    await tapButton(providerPage, "Mark 2 jobs as invoiced");
    await providerPage.getByRole("button", { name: "Kitchen pendant lights" }).waitFor();
    await tapButton(providerPage, "Back");
    await providerPage.getByRole("tab", { name: "Home" }).tap();
  });

  await expect(
    providerPage.getByRole("button", { name: "Done, not invoiced: 1 job, €540.00" }),
  ).toBeVisible();
});
