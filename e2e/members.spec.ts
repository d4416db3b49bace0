import type { Page } from "@playwright/test";

import { buildUniqueEmail, createJob, createProject } from "./support/api";
import { expect, getVisibleText, test } from "./support/fixtures";
import { listEmails } from "./support/inbox";
import { signInWithCode } from "./support/signIn";

async function sendInvite(membersPage: Page, email: string) {
  await membersPage.getByRole("textbox", { name: "Invite a customer" }).fill(email);
  await membersPage.getByRole("button", { name: "Send invite" }).click();
  await membersPage.getByText("Invite sent").waitFor();
}

async function removeMember(membersPage: Page, name: string) {
  await membersPage.getByRole("button", { name: `Options for ${name}` }).click();
  await membersPage.getByRole("button", { name: "Remove from project" }).click();
  await membersPage.getByRole("button", { name: "Remove member" }).click();
  await membersPage.getByText("Member removed").waitFor();
}

test("an invited customer becomes active by signing in", async ({ openApp, provider }) => {
  const project = await createProject(provider);
  const email = buildUniqueEmail("Giulia Conti");
  const providerPage = await openApp(provider, `/projects/${project.id}/members`);

  await test.step("the invite email arrives", async () => {
    await sendInvite(providerPage, email);

    await expect(getVisibleText(providerPage, "Invited")).toBeVisible();
    expect(await listEmails(email)).toMatchObject([
      { text: expect.stringContaining(project.name) },
    ]);
  });

  await test.step("signing in activates the membership", async () => {
    const customerPage = await openApp(null);
    await signInWithCode(customerPage, email);
    await customerPage.getByLabel("Display name").fill("Giulia Conti");
    await customerPage.getByRole("button", { name: "Continue" }).click();

    await expect(customerPage.getByRole("button", { name: project.name })).toBeVisible();
    await expect(getVisibleText(providerPage, "Giulia Conti")).toBeVisible();
    await expect(getVisibleText(providerPage, "Active")).toBeVisible();
  });
});

test("a removed member who opens the project has no access", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const providerPage = await openApp(provider, `/projects/${project.id}/members`);
  await removeMember(providerPage, customer.user.displayName);

  const customerPage = await openApp(customer, `/projects/${project.id}`);

  await expect(customerPage.getByRole("heading", { name: "No longer a member" })).toBeVisible();
});

test("removal replaces the job that the member is reading", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project);
  const providerPage = await openApp(provider, `/projects/${project.id}/members`);
  const customerPage = await openApp(customer, `/jobs/${job.id}`);
  await getVisibleText(customerPage, job.title).waitFor();

  await removeMember(providerPage, customer.user.displayName);

  await expect(customerPage.getByRole("heading", { name: "No longer a member" })).toBeVisible();
  await expect
    .poll(() => customerPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(job.title);
});

test("inviting a removed member again restores their access", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project);
  const providerPage = await openApp(provider, `/projects/${project.id}/members`);
  await removeMember(providerPage, customer.user.displayName);
  const customerPage = await openApp(customer, `/projects/${project.id}`);
  await customerPage.getByRole("heading", { name: "No longer a member" }).waitFor();

  await sendInvite(providerPage, customer.user.email);

  await expect(getVisibleText(providerPage, "Active")).toBeVisible();
  await expect(getVisibleText(customerPage, job.title)).toBeVisible();
});
