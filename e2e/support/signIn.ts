import type { Page } from "@playwright/test";

import { readSignInCode } from "./inbox";

/** Goes through the sign-in screens with the code that the server emails to `email`. */
export async function signInWithCode(page: Page, email: string) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send me a code" }).click();
  const codeField = page.getByLabel("6-digit code");
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
}
