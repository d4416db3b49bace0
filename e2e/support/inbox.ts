import { expect } from "@playwright/test";

import { INBOX_URL } from "./ports";

export interface Email {
  index: number;
  subject: string;
  text: string;
}

/** Returns the emails that the SMTP catcher received for `address`, newest first. */
export async function listEmails(address: string): Promise<Email[]> {
  const response = await fetch(`${INBOX_URL}/messages?${new URLSearchParams({ to: address })}`);
  return response.json();
}

export async function readSignInCode(address: string): Promise<string> {
  const emails = await listEmails(address);
  const code = emails.map((email) => email.subject.match(/^\d{6}\b/)?.[0]).find(Boolean);
  if (!code) throw new Error(`No email to address=${address} has a sign-in code`);
  return code;
}

/** Returns the newest email to `address` whose plain text includes `expectedText`. */
export async function waitForEmail(address: string, expectedText: string): Promise<Email> {
  const findEmail = async () =>
    (await listEmails(address)).find((email) => email.text.includes(expectedText));
  await expect.poll(findEmail).toBeDefined();
  const email = await findEmail();
  if (!email) throw new Error(`No email to address=${address} has expectedText=${expectedText}`);
  return email;
}

/** Returns the address at which the dev inbox shows the HTML part of `email`. */
export function buildEmailUrl(email: Email) {
  return `${INBOX_URL}/messages/${email.index}/html`;
}

export function extractFirstLink(email: Email): string {
  const link = email.text.match(/http:\/\/\S+/)?.[0];
  if (!link) throw new Error(`The email with subject=${email.subject} has no link`);
  return link;
}
