import { randomUUID } from "node:crypto";

import {
  approveBillingRequest,
  createAccount,
  createBillingRequest,
  createDoneJobs,
  createInvoice,
  createJob,
  createProject,
  inviteMember,
  uploadPhoto,
} from "../support/api";
import { cancelBillingRequest, rejectBillingRequest } from "../support/billing";
import { captureQueryStates } from "../support/captureQueryStates";
import { captureScreen } from "../support/captureScreen";
import { tapButton, test } from "../support/fixtures";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestTexts";

const REASON = "Please bill the intercom in February.";

test("request as its customer", async ({ openApp, provider, customer, project, t }) => {
  const jobs = await createDoneJobs(provider, project);
  await uploadPhoto(provider, jobs[0], "video-intercom.jpg");
  await uploadPhoto(provider, jobs[1], "wall-sockets.jpg");
  await uploadPhoto(provider, jobs[2], "kitchen-lights.jpg");
  const request = await createBillingRequest(provider, project, jobs);

  const page = await openApp(customer, `/billing-requests/${request.id}`);
  const reasonField = page.getByLabel(t("billing.answer.reason"));
  await reasonField.waitFor();
  await captureScreen(page, "billing-answer-all");

  for (const job of jobs) await page.getByRole("checkbox", { name: job.title }).tap();
  await reasonField.fill(`${REASON} `.repeat(14));
  await tapButton(page, t("billing.answer.rejected.action"));
  await captureScreen(page, "billing-answer-invalid");
  await reasonField.fill(REASON);
  await tapButton(page, t("billing.answer.rejected.action"));
  await captureScreen(page, "billing-answer-reject-confirmation");
  await tapButton(page, t("ui.cancel"));

  for (const job of jobs.slice(1)) await page.getByRole("checkbox", { name: job.title }).tap();
  await captureScreen(page, "billing-answer-reduced");
  await tapButton(page, t("billing.answer.modified.action"));
  await captureScreen(page, "billing-answer-reduced-confirmation");
  await tapButton(page, t("billing.answer.modified.confirm"));
  await page.getByRole("heading", { name: t("billing.request.titles.modified") }).waitFor();
  await captureScreen(page, "billing-request-answered");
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
  const project = await createProject(provider, { name: LONGEST_PROJECT_NAME });
  await inviteMember(provider, project, customer.user.email);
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
