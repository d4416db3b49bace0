import {
  buildUniqueEmail,
  createBillingRequest,
  createComment,
  createJob,
  createProject,
  inviteMember,
} from "../support/api";
import { test } from "../support/fixtures";
import { extractFirstLink, waitForEmail } from "../support/inbox";
import { updateJob } from "../support/jobs";
import { captureDocument, captureEmail, submitForm } from "../support/portal";
import { API_URL } from "../support/ports";

const LINKS_PER_ADDRESS = 5;

test("a job that changes while its page is open", async ({ page, provider, customer, project }) => {
  const job = await createJob(provider, project);
  await page.goto(extractFirstLink(await waitForEmail(customer.user.email, job.id)));
  await updateJob(provider, job, { isBillable: false });
  const comment = await createComment(provider, job, "This one is under warranty.");
  await submitForm(page, "accept");
  await captureDocument(page, "portal-job-stale-no-charge");
  await captureEmail(page, "email-comment", customer.user.email, comment.body);
});

test("a new link to a job in a request", async ({
  page,
  provider,
  customer,
  project,
  language,
}) => {
  const job = await createJob(provider, project, { amount: null, status: "done" });
  const request = await createBillingRequest(provider, project, [job]);
  await page.goto(`${API_URL}/portal/jobs/${job.id}`);
  await page.getByRole("textbox").fill(customer.user.email);
  await submitForm(page, "send_link");
  const heading = { en: "Here is your link", it: "Ecco il tuo link" }[language];
  const email = await captureEmail(page, "email-new-link", customer.user.email, heading);
  await page.goto(extractFirstLink(email));
  await captureDocument(page, "portal-job-in-request");
  await captureEmail(page, "email-request-no-amount", customer.user.email, request.id);
});

test("joining when nothing waits", async ({ page, provider, language }) => {
  const address = buildUniqueEmail("Giulia");
  await inviteMember(provider, await createProject(provider), address);
  const inviteUrl = extractFirstLink(await waitForEmail(address, "/portal/invites/"));
  await page.goto(inviteUrl);
  await page.getByRole("textbox").fill("Giulia Conti");
  await submitForm(page, "join");
  await captureDocument(page, "portal-joined-empty");
  await page.goto(inviteUrl);
  await submitForm(page, "send_link");
  const heading = { en: "Nothing waits", it: "Non hai risposte" }[language];
  await captureEmail(page, "email-waiting-empty", address, heading);
});

test("a digest and unsubscribing", async ({ page, provider, customer, project }) => {
  const job = await createJob(provider, project);
  await waitForEmail(customer.user.email, job.id);
  // The email task has just run, so its next run finds all three.
  const [newJob] = await Promise.all([
    createJob(provider, project, { title: "Bathroom extractor fan", amount: "140.00" }),
    createJob(provider, project, { title: "Doorbell under warranty", isBillable: false }),
    createComment(provider, job, "The power will be off from 9 to 12."),
  ]);
  await captureEmail(page, "email-digest", customer.user.email, newJob.id);

  const unsubscribeLink = page.locator("a[href*=unsubscribe]");
  await page.goto(await unsubscribeLink.evaluate((link: HTMLAnchorElement) => link.href));
  await captureDocument(page, "portal-unsubscribe");
  await submitForm(page, "unsubscribe");
  await captureDocument(page, "portal-unsubscribed");
  await submitForm(page, "resubscribe");
  await captureDocument(page, "portal-resubscribed");
});

test("pages without a valid token", async ({ page, provider, project }) => {
  const jobUrl = `${API_URL}/portal/jobs/${(await createJob(provider, project)).id}`;
  await page.goto(jobUrl);
  await captureDocument(page, "portal-shared-link");
  await page.goto(`${jobUrl}?token=expired`);
  await page.getByRole("textbox").fill("giulia@example");
  await submitForm(page, "send_link");
  await captureDocument(page, "portal-expired-link-invalid");
  const address = buildUniqueEmail("Giulia");
  await page.getByRole("textbox").fill(address);
  await submitForm(page, "send_link");
  await captureDocument(page, "portal-link-sent");
  for (let count = 0; count < LINKS_PER_ADDRESS; count++) await page.reload();
  await captureDocument(page, "portal-rate-limited");
  await page.goto(`${API_URL}/portal/unsubscribe`);
  await captureDocument(page, "portal-unsubscribe-invalid");
  await page.goto(`${API_URL}/portal/jobs/incomplete`);
  await captureDocument(page, "portal-not-found");
  await page.goto(`${API_URL}/portal/account-deletion`);
  await captureDocument(page, "portal-account-deletion");
});

test("the sign-in code", async ({ page, provider }) => {
  await captureEmail(page, "email-sign-in-code", provider.user.email, "Benestare");
});
