import type { Page } from "@playwright/test";

import type { MemberRead } from "@/shared/api/schema.generated";

import { createAccount, createProject, inviteMember } from "../support/api";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestTexts";
import { API_URL } from "../support/ports";

const MEMBERS_URL = `${API_URL}/projects/*/members`;
const INVITED_EMAIL = "office@example.com";
const FAILED_EMAIL = "admin@example.com";
const LONG_EMAIL =
  "amministrazione.condominiale.castiglioni.montefeltro@pec.studio-associato-castiglioni.example.com";

/** The SMTP catcher accepts every email, so a failed invite has to be simulated. */
async function simulateFailedInvite(page: Page, email: string) {
  await page.route(MEMBERS_URL, async (route) => {
    const response = await route.fetch();
    const members: MemberRead[] = await response.json();
    const json = members.map((member) =>
      member.email === email
        ? { ...member, inviteFailed: true, inviteFailure: "recipient_refused" }
        : member,
    );
    await route.fulfill({ response, json });
  });
}

test("members in every status", async ({ openApp, provider, project, language, t }) => {
  const secondCustomer = await createAccount("Paolo Conti", language);
  for (const email of [secondCustomer.user.email, INVITED_EMAIL, FAILED_EMAIL]) {
    await inviteMember(provider, project, email);
  }
  const page = await openApp(provider, `/projects/${project.id}/members`);
  await simulateFailedInvite(page, FAILED_EMAIL);
  await page.getByRole("switch", { name: "Paolo Conti" }).tap();
  await page.getByText(t("members.status.inviteFailed")).scrollIntoViewIfNeeded();
  await captureScreen(page, "members-list");

  await page.context().setOffline(true);
  await page.getByText(t("members.disabledExplanation")).scrollIntoViewIfNeeded();
  await captureScreen(page, "members-list-offline");
});

test("the members' sheets", async ({ openApp, provider, project, t }) => {
  await inviteMember(provider, project, INVITED_EMAIL);
  const page = await openApp(provider, `/projects/${project.id}/members`);

  await page.getByRole("button", { name: t("members.optionsFor", { name: INVITED_EMAIL }) }).tap();
  await captureScreen(page, "members-sheet-invited");

  await page.getByRole("button", { name: t("members.withdraw.action") }).tap();
  await captureScreen(page, "members-withdraw-confirmation");

  await page.getByRole("button", { name: t("ui.cancel") }).tap();
  await page.getByRole("button", { name: t("members.optionsFor", { name: "Giulia Conti" }) }).tap();
  await page.getByRole("switch", { name: t("members.canApprove") }).tap();
  await page.getByText(t("members.cannotApprove")).waitFor();
  await captureScreen(page, "members-sheet-active");

  await page.getByRole("button", { name: t("members.remove.action") }).tap();
  await captureScreen(page, "members-remove-confirmation");
});

test("inviting the first member", async ({ openApp, provider, t }) => {
  const project = await createProject(provider);
  const page = await openApp(provider, `/projects/${project.id}/members`);
  const emailField = page.getByRole("textbox", { name: t("members.invite.label") });
  const sendButton = page.getByRole("button", { name: t("members.invite.send") });
  await emailField.waitFor();
  await captureScreen(page, "members-empty");

  await emailField.fill(INVITED_EMAIL);
  await sendButton.tap();
  await page.getByText(t("members.invite.sent")).waitFor();
  await captureScreen(page, "members-invite-sent");

  await emailField.fill(INVITED_EMAIL);
  await emailField.press("Enter");
  await page.getByText(t("members.invite.alreadyInvited")).waitFor();
  await captureScreen(page, "members-invite-refused");

  await page.route(MEMBERS_URL, () => undefined);
  await emailField.fill(FAILED_EMAIL);
  await sendButton.tap();
  await captureScreen(page, "members-invite-sending");
});

test("members with the longest texts", async ({ openApp, provider, language, t }) => {
  const project = await createProject(provider, { name: LONGEST_PROJECT_NAME });
  const customer = await createAccount(LONGEST_DISPLAY_NAME, language);
  await inviteMember(provider, project, customer.user.email);
  await inviteMember(provider, project, LONG_EMAIL);
  const page = await openApp(provider, `/projects/${project.id}/members`);
  await page.getByText(t("members.status.invited")).scrollIntoViewIfNeeded();
  await captureScreen(page, "members-longest");

  await page.getByRole("button", { name: t("members.optionsFor", { name: LONG_EMAIL }) }).tap();
  await captureScreen(page, "members-longest-sheet");

  await page.getByRole("button", { name: t("members.withdraw.action") }).tap();
  await captureScreen(page, "members-longest-confirmation");
});

test("members while loading and after a failure", async ({ openApp, provider, project, t }) => {
  const page = await openApp(provider);

  await page.route(MEMBERS_URL, () => undefined);
  await page.goto(`/projects/${project.id}/members`);
  await page.getByRole("heading", { name: t("members.title") }).waitFor();
  await captureScreen(page, "members-loading");

  await page.route(MEMBERS_URL, (route) => route.abort());
  await page.reload();
  await page.getByText(t("ui.errorTitle")).waitFor();
  await captureScreen(page, "members-error");
});

test("a removed member's project", async ({ openApp, customer, project, t }) => {
  await customer.api.POST("/projects/{project_id}/leave", {
    params: { path: { project_id: project.id } },
  });
  const page = await openApp(customer, `/projects/${project.id}`);
  await page.getByText(t("errors.codes.membership_removed")).waitFor();
  await captureScreen(page, "members-removed");
});
