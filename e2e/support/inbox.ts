import { INBOX_URL } from "./ports";

interface Email {
  subject: string;
  text: string;
}

/** Returns the emails that the SMTP catcher received for `address`, newest first. */
export async function listEmails(address: string): Promise<Email[]> {
  const response = await fetch(`${INBOX_URL}/messages?${new URLSearchParams({ to: address })}`);
  return response.json();
}

export async function readSignInCode(address: string): Promise<string> {
  const [newestEmail] = await listEmails(address);
  const code = newestEmail?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The newest email to address=${address} has no sign-in code`);
  return code;
}
