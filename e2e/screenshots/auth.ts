import { randomUUID } from "node:crypto";

import { buildUniqueEmail } from "../support/api";
import { captureScreen } from "../support/captureScreen";
import { expect, tapButton, test } from "../support/fixtures";
import { readSignInCode } from "../support/inbox";

test("sign-in", async ({ openApp, t }) => {
  const email = buildUniqueEmail("Marco");
  const page = await openApp(null);
  const emailField = page.getByRole("textbox", { name: t("auth.email") });
  const sendButton = page.getByRole("button", { name: t("auth.sendCode") });

  await emailField.fill("marco@");
  await sendButton.click();
  await captureScreen(page, "auth-email-invalid");

  await emailField.fill(email);
  await captureScreen(page, "auth-email");

  await page.route("**/auth/code", (route) => route.abort(), { times: 1 });
  await sendButton.click();
  await expect(page.getByText(t("errors.codes.network_error"))).toBeVisible();
  await captureScreen(page, "auth-email-unreachable");

  await sendButton.click();
  await page.getByLabel(t("auth.code")).fill("48");
  await captureScreen(page, "auth-code");

  const code = await readSignInCode(email);
  await page.getByLabel(t("auth.code")).fill(code === "482913" ? "482914" : "482913");
  await expect(page.getByText(t("errors.codes.invalid_code"))).toBeVisible();
  await captureScreen(page, "auth-code-refused");

  await page.getByLabel(t("auth.code")).fill(code);
  await page.getByLabel(t("auth.displayName")).fill("Marco Ferri");
  await captureScreen(page, "auth-display-name");

  await page.context().setOffline(true);
  await captureScreen(page, "auth-display-name-offline");
});

test("sign-in after the token was revoked", async ({ openApp, provider, t }) => {
  await provider.api.POST("/auth/logout");

  const page = await openApp(provider);

  await expect(page.getByText(t("errors.codes.unauthenticated"))).toBeVisible();
  await captureScreen(page, "auth-session-expired");
});

test("sign-in with a code that no longer works", async ({ openApp, t }) => {
  const page = await openApp(null);
  await page.getByRole("textbox", { name: t("auth.email") }).fill(buildUniqueEmail("Marco"));
  await tapButton(page, t("auth.haveCode"));

  await page.getByLabel(t("auth.code")).fill("482913");

  await page.getByText(t("auth.codeVoid")).waitFor();
  await captureScreen(page, "auth-code-void");
});

test("an email's link that the app cannot open", async ({ openApp, provider, t }) => {
  const path = `/portal/jobs/${randomUUID()}?token=abc`;
  const signedOutPage = await openApp(null, path);
  await signedOutPage.getByText(t("portal.signedOutTitle")).waitFor();
  await captureScreen(signedOutPage, "auth-link-signed-out");

  const signedInPage = await openApp(provider, path);
  await signedInPage.getByText(t("portal.notFoundTitle")).waitFor();
  await captureScreen(signedInPage, "auth-link-other-account");
});
