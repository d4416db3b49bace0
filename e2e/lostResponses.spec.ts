import type { Page } from "@playwright/test";

import { unwrapResponse } from "@/shared/api/client";

import { createBillingRequest, createDoneJobs, createInvoice, createJob } from "./support/api";
import { attachFiles, listPhotoPaths } from "./support/attachments";
import { expect, getVisibleText, tapButton, test } from "./support/fixtures";
import { blockApi, restoreConnection } from "./support/offline";
import { API_URL } from "./support/ports";

const WRITE_URL_PATTERN = `${API_URL}/{projects,jobs,billing-requests,invoices}/**`;
const SLOW_RESPONSE_DELAY_MS = 1000;
const QUERY_RETRY_WAIT_MS = 600;

/** The next write reaches the server, and its response is discarded. */
async function loseNextResponse(page: Page, urlPattern = WRITE_URL_PATTERN) {
  let isResponseLost = false;
  await page.route(urlPattern, async (route) => {
    if (isResponseLost || route.request().method() === "GET") return route.continue();
    isResponseLost = true;
    await route.fetch();
    await route.abort();
  });
}

/** The response to a write arrives long after its frame. */
async function delayResponses(page: Page) {
  await page.route(WRITE_URL_PATTERN, async (route) => {
    if (route.request().method() === "GET") return route.continue();
    const response = await route.fetch();
    await page.waitForTimeout(SLOW_RESPONSE_DELAY_MS);
    await route.fulfill({ response });
  });
}

async function tapAndLoseResponse(page: Page, buttonName: string) {
  await loseNextResponse(page);
  await tapButton(page, buttonName);
  await expect(page.getByText("We couldn’t reach the server.")).toBeVisible();
}

/** The write reaches the server. From then on, no call gets a response. */
async function tapAndCutConnection(page: Page, buttonName: string) {
  await page.route(WRITE_URL_PATTERN, async function cutAfterWrite(route) {
    if (route.request().method() === "GET") return route.continue();
    await blockApi(page);
    await route.fetch();
    await route.abort();
    await page.unroute(WRITE_URL_PATTERN, cutAfterWrite);
  });
  const failedRefetch = page.waitForEvent("requestfailed", (request) => request.method() === "GET");
  await tapButton(page, buttonName);
  await failedRefetch;
  await page.waitForTimeout(QUERY_RETRY_WAIT_MS);
}

test("Retry publishes the amount that was corrected while the connection was cut", async ({
  openApp,
  provider,
  project,
}) => {
  const page = await openApp(provider, `/projects/${project.id}/job-editor`);
  await page.getByLabel("Title").fill("Fix gate");
  await page.getByLabel("Amount, before VAT").fill("30");
  await tapAndCutConnection(page, "Publish job");
  await page.getByLabel("Amount, before VAT").fill("300");
  await restoreConnection(page);

  await tapButton(page, "Retry");

  await expect(page.getByText("Job published")).toBeVisible();
  const { items } = await unwrapResponse(provider.api.GET("/jobs"));
  expect(items).toMatchObject([{ amount: "300.00" }]);
});

test("Retry confirms an Unlink that arrived before the connection was cut", async ({
  openApp,
  provider,
  project,
}) => {
  const invoice = await createInvoice(provider, project, await createDoneJobs(provider, project));
  const page = await openApp(provider, `/invoices/${invoice.id}`);
  await tapButton(page, "Unlink");
  await tapAndCutConnection(page, "Unlink invoice");
  await restoreConnection(page);

  await tapButton(page, "Retry");

  await expect(page.getByText(`Invoice ${invoice.externalNumber} unlinked`)).toBeVisible();
});

test("a changed retry publishes one job", async ({ openApp, provider, project }) => {
  const page = await openApp(provider, `/projects/${project.id}`);
  await tapButton(page, "New job");
  await page.getByLabel("Title").fill("Oven supply line");
  await tapAndLoseResponse(page, "Publish job");

  await page.getByLabel("Amount, before VAT").fill("960");
  await page.getByRole("switch", { name: "Already done" }).tap();
  await tapButton(page, "Publish job");

  await expect(getVisibleText(page, "€960.00").last()).toBeVisible();
  await expect(getVisibleText(page, "Done today")).toBeVisible();
  await expect(getVisibleText(page, "Oven supply line")).toHaveCount(1);
});

test("a retried edit is confirmed", async ({ openApp, provider, project }) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, `/projects/${project.id}/job-editor/${job.id}`);
  await page.getByLabel("Amount, before VAT").fill("720");
  await tapAndLoseResponse(page, "Save changes");

  await tapButton(page, "Retry");

  await expect(page.getByText("Changes saved")).toBeVisible();
});

test("a retried completion is confirmed", async ({ openApp, provider, project }) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, `/jobs/${job.id}`);
  await loseNextResponse(page);

  await tapButton(page, "Mark as done");

  await expect(page.getByRole("button", { name: "Reopen" })).toBeVisible();
  await page.goto("/not-sent");
  await expect(page.getByText("Everything is sent")).toBeVisible();
});

test("a retried answer to a job is confirmed", async ({ openApp, provider, customer, project }) => {
  const job = await createJob(provider, project);
  const page = await openApp(customer, `/jobs/${job.id}`);
  await tapButton(page, "Accept");
  await tapAndLoseResponse(page, "Accept job");

  await tapButton(page, "Accept job");

  await expect(page.getByText("Job accepted")).toBeVisible();
});

test("a retried request is sent once", async ({ openApp, provider, project }) => {
  await createDoneJobs(provider, project);
  const page = await openApp(provider, `/projects/${project.id}/checklist`);
  await tapButton(page, "Select all");
  await tapButton(page, "Ask permission");
  await tapAndLoseResponse(page, "Send request");
  await expect(page.getByText("Waiting for permission")).toHaveCount(3);

  await tapButton(page, "Send request");

  await expect(page.getByText("Request sent")).toBeVisible();
  const { items } = await unwrapResponse(provider.api.GET("/billing-requests"));
  expect(items).toHaveLength(1);
});

test("a retried approval is confirmed", async ({ openApp, provider, customer, project }) => {
  const jobs = await createDoneJobs(provider, project);
  const request = await createBillingRequest(provider, project, jobs);
  const page = await openApp(customer, `/billing-requests/${request.id}`);
  await tapButton(page, "Accept all");
  await loseNextResponse(page);

  await tapButton(page, "Approve");

  await expect(page.getByText("Answer sent to Marco Ferri")).toBeVisible();
});

test("a link can be retried after its jobs have left the checklist", async ({
  openApp,
  provider,
  project,
}) => {
  await createDoneJobs(provider, project);
  const page = await openApp(provider, `/projects/${project.id}/checklist`);
  await tapButton(page, "Select all");
  await tapButton(page, "Link invoice");
  await page.getByLabel("Invoice number").fill("2025/041");
  await tapAndLoseResponse(page, "Mark 3 jobs as invoiced");
  await expect(page.getByText("Nothing to invoice")).toBeVisible();

  await tapButton(page, "Mark 3 jobs as invoiced");

  await expect(page.getByText("Invoice 2025/041 linked")).toBeVisible();
});

test("an upload whose confirmation response is lost arrives once", async ({
  openApp,
  provider,
  project,
  t,
}) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, `/jobs/${job.id}`);
  await loseNextResponse(page, `${API_URL}/attachments/*/confirm`);

  await attachFiles(page, t, listPhotoPaths(1));

  await expect(page.getByRole("button", { name: "Photo 1 of 1" })).toBeVisible();
  await page.goto("/not-sent");
  await expect(page.getByText("Everything is sent")).toBeVisible();
  const { items } = await unwrapResponse(provider.api.GET("/jobs"));
  expect(items[0]?.attachments).toHaveLength(1);
});

for (const [fault, injectFault] of Object.entries({
  lost: loseNextResponse,
  slow: delayResponses,
})) {
  test(`Delete job succeeds with a ${fault} response`, async ({ openApp, provider, project }) => {
    const job = await createJob(provider, project);
    const page = await openApp(provider, `/jobs/${job.id}`);
    await tapButton(page, "Job actions");
    await tapButton(page, "Delete job");
    await injectFault(page);

    await tapButton(page, "Delete");

    await expect(page.getByText("Job deleted")).toBeVisible();
    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  });

  test(`Unlink succeeds with a ${fault} response`, async ({ openApp, provider, project }) => {
    const invoice = await createInvoice(provider, project, await createDoneJobs(provider, project));
    const page = await openApp(provider, `/invoices/${invoice.id}`);
    await tapButton(page, "Unlink");
    await injectFault(page);

    await tapButton(page, "Unlink invoice");

    await expect(page.getByText(`Invoice ${invoice.externalNumber} unlinked`)).toBeVisible();
    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  });

  test(`Leave succeeds with a ${fault} response`, async ({ openApp, customer, project }) => {
    const page = await openApp(customer, `/projects/${project.id}`);
    await tapButton(page, "Project options");
    await tapButton(page, "Leave project");
    await injectFault(page);

    await tapButton(page, "Leave");

    await expect(page.getByText("You left the project")).toBeVisible();
    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  });
}
