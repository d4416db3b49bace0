import { expect, type Page } from "@playwright/test";

import { QUERY_CACHE_STORAGE_KEY } from "@/shared/session/storageKeys";

import { API_URL } from "./ports";

const API_URL_PATTERN = `${API_URL}/**`;

export async function waitUntilPersisted(page: Page, text: string) {
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key) ?? "", QUERY_CACHE_STORAGE_KEY))
    .toContain(text);
}

/** The phone keeps its network, but no call reaches the server. */
export async function blockApi(page: Page) {
  await page.route(API_URL_PATTERN, (route) => route.abort("internetdisconnected"));
}

/** The preview loads its bundle over the network, so only the API is blocked during the load. */
export async function restartOffline(page: Page, path = page.url()) {
  await blockApi(page);
  await page.context().setOffline(false);
  await page.goto(path);
  await expect(page.getByRole("heading").first()).toBeVisible();
  await page.context().setOffline(true);
}

export async function restoreConnection(page: Page) {
  await page.unroute(API_URL_PATTERN);
  await page.context().setOffline(false);
}
