import { randomUUID } from "node:crypto";

import {
  approveBillingRequest,
  buildUniqueEmail,
  createAccount,
  createBillingRequest,
  createDoneJobs,
  createInvoice,
  createJob,
  createProject,
  inviteMember,
  uploadPhoto,
} from "../support/api";
import {
  cancelBillingRequest,
  createSharedProject,
  rejectBillingRequest,
} from "../support/billing";
import { captureQueryStates } from "../support/captureQueryStates";
import { captureScreen } from "../support/captureScreen";
import { tapButton, test } from "../support/fixtures";
import { answerJob, updateJob } from "../support/jobs";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestTexts";

const REASON = "Please bill the intercom in February.";

test("request as its customer", async ({ openApp, provider, customer, t }) => {
  const project = await createSharedProject(provider, customer, { vatRate: "22" });
  const jobs = await createDoneJobs(provider, project);
  const [intercomJob, outletJob, lightingJob] = jobs;
  await answerJob(customer, intercomJob, "reject");
  await updateJob(provider, await answerJob(customer, outletJob, "accept"), { amount: "220.00" });
  await answerJob(customer, lightingJob, "accept");
  await uploadPhoto(provider, intercomJob, "video-intercom.jpg");
  await uploadPhoto(provider, outletJob, "wall-sockets.jpg");
  await uploadPhoto(provider, lightingJob, "kitchen-lights.jpg");
  const request = await createBillingRequest(provider, project, jobs);

  const page = await openApp(customer, `/billing-requests/${request.id}`);
  const reasonField = page.getByLabel(t("billing.answer.reason"));
  await page.getByRole("checkbox").first().waitFor();
  await captureScreen(page, "billing-answer-all");
  await tapButton(page, t("billing.answer.accepted.action"));
  await captureScreen(page, "billing-answer-all-confirmation");
  await tapButton(page, t("ui.close"));

  for (const job of jobs) await page.getByRole("checkbox", { name: job.title }).tap();
  await captureScreen(page, "billing-answer-none");
  await tapButton(page, t("billing.answer.rejected.action"));
  await captureScreen(page, "billing-answer-reject-confirmation");
  await reasonField.fill(`${REASON} `.repeat(14));
  await tapButton(page, t("billing.answer.rejected.confirm"));
  await captureScreen(page, "billing-answer-invalid");
  await reasonField.fill(REASON);
  await tapButton(page, t("ui.close"));

  for (const job of jobs.slice(1)) await page.getByRole("checkbox", { name: job.title }).tap();
  await captureScreen(page, "billing-answer-reduced");
  await tapButton(page, t("billing.answer.modified.action"));
  await captureScreen(page, "billing-answer-reduced-confirmation");
  await tapButton(page, t("billing.answer.modified.confirm"));
  await page.getByRole("heading", { name: t("billing.request.titles.modified") }).waitFor();
  await captureScreen(page, "billing-request-answered");

  await createInvoice(provider, project, [intercomJob]);
  await page.getByText(t("billing.request.invoicedLater", { number: "2027/001" })).waitFor();
  await captureScreen(page, "billing-request-invoiced-later");
});

test("request that nobody can answer yet", async ({ openApp, provider, customer, t }) => {
  const project = await createProject(provider);
  const membership = await inviteMember(provider, project, customer.user.email);
  const request = await createBillingRequest(
    provider,
    project,
    await createDoneJobs(provider, project),
  );
  await provider.api.PATCH("/members/{member_id}", {
    params: { path: { member_id: membership.id } },
    body: { canApprove: false },
  });

  const page = await openApp(provider, "/invoicing");
  await page.getByText(t("billing.noApprover.title")).waitFor();
  await captureScreen(page, "billing-tab-no-approver");
  await page.getByRole("button", { name: project.name }).tap();
  await page.getByRole("heading", { name: t("billing.noApprover.title") }).waitFor();
  await captureScreen(page, "billing-request-no-approver");

  await inviteMember(provider, project, buildUniqueEmail("Anna Neri"));
  await page.getByText(t("billing.request.descriptions.onlyInvited")).waitFor();
  await captureScreen(page, "billing-request-only-invited");

  const customerPage = await openApp(customer, `/billing-requests/${request.id}`);
  await customerPage.getByText(t("billing.request.descriptions.cannotApprove")).waitFor();
  await captureScreen(customerPage, "billing-request-cannot-approve");
});

test("request that closes with an unsent reason", async ({
  openApp,
  provider,
  customer,
  project,
  t,
}) => {
  const jobs = await createDoneJobs(provider, project);
  const request = await createBillingRequest(provider, project, jobs);
  const page = await openApp(customer, `/billing-requests/${request.id}`);
  await tapButton(page, t("billing.answer.rejected.action"));
  await page.getByLabel(t("billing.answer.reason")).fill("Too dear, we agreed 500 on the phone");

  await rejectBillingRequest(customer, request, "Too dear");
  await page.getByText(t("billing.answer.unsent.byCurrentUser")).waitFor();
  await captureScreen(page, "billing-request-unsent-reason");
});

test("reminder that would reach nobody", async ({ openApp, provider, customer, project, t }) => {
  const request = await createBillingRequest(
    provider,
    project,
    await createDoneJobs(provider, project),
  );
  await customer.api.PATCH("/me", { body: { notificationsEnabled: false } });

  const page = await openApp(provider, `/billing-requests/${request.id}`);
  await tapButton(page, t("billing.remind.action"));
  await page.getByText(t("billing.remind.noRecipient")).waitFor();
  await captureScreen(page, "billing-request-no-recipient");
});

test("request as its provider, from pending to invoiced", async ({
  openApp,
  provider,
  customer,
  project,
  t,
}) => {
  const jobs = await createDoneJobs(provider, project);
  const request = await createBillingRequest(provider, project, jobs);

  const page = await openApp(provider, `/billing-requests/${request.id}`);
  await page.getByRole("heading", { name: t("billing.request.titles.pending") }).waitFor();
  await captureScreen(page, "billing-request-pending");

  await approveBillingRequest(customer, request, jobs.slice(1), REASON);
  await page.getByRole("heading", { name: t("billing.request.titles.modified") }).waitFor();
  await captureScreen(page, "billing-request-modified");

  await createInvoice(provider, project, jobs.slice(2));
  await page.getByRole("heading", { name: t("billing.request.titles.invoiced") }).waitFor();
  await captureScreen(page, "billing-request-invoiced");
});

test("request as its provider, accepted and then cancelled", async ({
  openApp,
  provider,
  customer,
  project,
  t,
}) => {
  const jobs = await createDoneJobs(provider, project);
  const request = await createBillingRequest(provider, project, jobs);
  await approveBillingRequest(customer, request, jobs);

  const page = await openApp(provider, `/billing-requests/${request.id}`);
  await page.getByRole("heading", { name: t("billing.request.titles.accepted") }).waitFor();
  await captureScreen(page, "billing-request-accepted");
  await tapButton(page, t("billing.cancel.action"));
  await captureScreen(page, "billing-request-cancel-confirmation");

  await cancelBillingRequest(provider, request);
  await page.getByRole("heading", { name: t("billing.request.titles.cancelled") }).waitFor();
  await captureScreen(page, "billing-request-cancelled");
});

test("request as its provider, rejected", async ({ openApp, provider, customer, project, t }) => {
  const request = await createBillingRequest(
    provider,
    project,
    await createDoneJobs(provider, project),
  );
  await rejectBillingRequest(customer, request, "Let’s wait for the inspection.");

  const page = await openApp(provider, `/billing-requests/${request.id}`);
  await page.getByRole("heading", { name: t("billing.request.titles.rejected") }).waitFor();
  await captureScreen(page, "billing-request-rejected");
});

test("request without data", async ({ openApp, customer, t }) => {
  const page = await openApp(customer);
  const path = `/billing-requests/${randomUUID()}`;
  await captureQueryStates(page, t, { name: "billing-request", path, apiPath: path });

  await tapButton(page, t("ui.retry"));
  await page.getByText(t("billing.request.notFoundTitle")).waitFor();
  await captureScreen(page, "billing-request-gone");
});

test("request with the longest texts and amounts", async ({ openApp, language, t }) => {
  const provider = await createAccount(LONGEST_DISPLAY_NAME, language);
  const customer = await createAccount(LONGEST_DISPLAY_NAME, language);
  const project = await createSharedProject(provider, customer, {
    name: LONGEST_PROJECT_NAME,
    vatRate: "22",
  });
  const title = `${LONGEST_PROJECT_NAME} `.repeat(2).slice(0, 120);
  const jobs = [
    await createJob(provider, project, { title, amount: null, status: "done" }),
    await createJob(provider, project, { title, amount: "99999999.99", status: "done" }),
    await createJob(provider, project, { title, amount: "99999999.99", status: "done" }),
  ];
  const request = await createBillingRequest(provider, project, jobs);

  const customerPage = await openApp(customer, "/invoicing");
  const reviewButton = customerPage.getByRole("button", { name: t("billing.request.review") });
  await reviewButton.waitFor();
  await captureScreen(customerPage, "billing-longest-waiting");
  await reviewButton.tap();
  await customerPage.getByRole("checkbox").first().tap();
  await captureScreen(customerPage, "billing-longest-answer");

  await approveBillingRequest(customer, request, jobs.slice(0, 2), `${REASON} `.repeat(13));
  const providerPage = await openApp(provider, "/invoicing");
  const requestCard = providerPage.getByRole("button", { name: project.name });
  await requestCard.waitFor();
  await captureScreen(providerPage, "billing-longest-ready");
  await requestCard.tap();
  await captureScreen(providerPage, "billing-longest-request");
  await providerPage.goto(`/projects/${project.id}/checklist`);
  await tapButton(providerPage, t("billing.checklist.selectAll"));
  await captureScreen(providerPage, "billing-longest-checklist");
});
