import { type Page, test } from "@playwright/test";

import { captureScreen } from "./captureScreen";
import { buildEmailUrl, waitForEmail } from "./inbox";

export const DESKTOP_WIDTH = 1280;
const MIN_HEIGHT = 600;

/** Captures the whole document, at the project's width unless `width` is given. */
export async function captureDocument(page: Page, name: string, width?: number) {
  const viewport = { width: width ?? test.info().project.use.viewport?.width ?? DESKTOP_WIDTH };
  await page.setViewportSize({ ...viewport, height: MIN_HEIGHT });
  const height = await page.evaluate(async () => {
    await document.fonts.ready;
    return document.documentElement.scrollHeight;
  });
  await page.setViewportSize({ ...viewport, height });
  await captureScreen(page, name);
}

/** Captures the email to `address` that includes `expectedText`, and returns it. */
export async function captureEmail(
  page: Page,
  name: string,
  address: string,
  expectedText: string,
) {
  const email = await waitForEmail(address, expectedText);
  await page.goto(buildEmailUrl(email));
  await captureDocument(page, name);
  return email;
}

export async function submitForm(page: Page, action: string) {
  await Promise.all([page.waitForEvent("load"), page.locator(`button[value=${action}]`).click()]);
}
