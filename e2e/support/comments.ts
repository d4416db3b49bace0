import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

export async function sendComment(page: Page, t: TFunction, body: string) {
  await page.getByRole("textbox", { name: t("comments.placeholder") }).fill(body);
  await page.getByRole("button", { name: t("comments.send") }).click();
}
