import { type BrowserContext, test as base, expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { i18n } from "@/shared/i18n/i18n";
import type { Language } from "@/shared/i18n/language";
import { PROFILE_STORAGE_KEY } from "@/shared/session/storageKeys";
import { BROWSER_TOKEN_KEY } from "@dev/preview/browserTokenStore";

import { type Account, createAccount, createProject, inviteMember } from "./api";
import { PREVIEW_URL } from "./ports";

const PHONE_SAFE_AREA_INSETS = { top: 47, bottom: 24 };

interface Fixtures {
  language: Language;
  t: TFunction;
  /** Marco Ferri, a new account. */
  provider: Account;
  /** Giulia Conti, a new account. */
  customer: Account;
  /** The provider's project, with the customer as an active member. */
  project: ProjectRead;
  /** Any entry fails the test, because an uncaught error closes a release build. */
  uncaughtErrors: Error[];
  /** Opens the app in a browser context of its own, signed in as `account` unless that is null. */
  openApp: (account: Account | null, path?: string) => Promise<Page>;
}

function buildStorageState({ token, user }: Account) {
  const localStorage = [
    { name: BROWSER_TOKEN_KEY, value: token },
    { name: PROFILE_STORAGE_KEY, value: JSON.stringify({ state: { user }, version: 0 }) },
  ];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = base.extend<Fixtures>({
  language: ({ locale }, provide) => provide(locale === "it-IT" ? "it" : "en"),
  t: ({ language }, provide) => provide(i18n.getFixedT(language)),
  provider: async ({ language }, provide) => provide(await createAccount("Marco Ferri", language)),
  customer: async ({ language }, provide) => provide(await createAccount("Giulia Conti", language)),

  project: async ({ provider, customer }, provide) => {
    const project = await createProject(provider);
    await inviteMember(provider, project, customer.user.email);
    await provide(project);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  uncaughtErrors: async ({}, provide) => {
    const uncaughtErrors: Error[] = [];
    await provide(uncaughtErrors);
    expect(uncaughtErrors).toEqual([]);
  },

  context: async ({ context, uncaughtErrors }, provide) => {
    context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
    await provide(context);
  },

  openApp: async ({ browser, uncaughtErrors }, provide) => {
    const contexts: BrowserContext[] = [];

    await provide(async (account, path = "/") => {
      const context = await browser.newContext(
        account ? { storageState: buildStorageState(account) } : {},
      );
      contexts.push(context);
      context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
      const page = await context.newPage();
      const devTools = await context.newCDPSession(page);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", {
        insets: PHONE_SAFE_AREA_INSETS,
      });
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Like `getByText`, without the screens that lie hidden below the current one in the stack. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).tap();
}

export { expect };
