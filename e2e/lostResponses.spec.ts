import type { Page } from "@playwright/test";

import { unwrapResponse } from "@/shared/api/client";

import { createBillingRequest, createDoneJobs, createJob } from "./support/api";
import { expect, getVisibleText, tapButton, test } from "./support/fixtures";
import { API_URL } from "./support/ports";

/** Taps a button whose write reaches the server, and discards the response to that write. */
async function tapAndLoseResponse(page: Page, buttonName: string) {
  let isResponseLost = false;
  await page.route(`${API_URL}/{projects,jobs,billing-requests}/**`, async (route) => {
    if (isResponseLost || route.request().method() === "GET") return route.continue();
    isResponseLost = true;
    await route.fetch();
    await route.abort();
  });
  await tapButton(page, buttonName);
  await expect(page.getByText("We couldn’t reach the server.")).toBeVisible();
}

test("a changed retry publishes one job", async ({ openApp, provider, project }) => {
  const page = await openApp(provider, `/projects/${project.id}`);
  await tapButton(page, "New job");
  await page.getByLabel("Title").fill("Oven supply line");
  await tapAndLoseResponse(page, "Publish job");

  await page.getByLabel("Amount, before VAT").fill("960");
  await page.getByRole("switch", { name: "Already done" }).tap();
  await tapButton(page, "Publish job");

  await expect(getVisibleText(page, "€960.00")).toBeVisible();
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
  await tapAndLoseResponse(page, "Mark as done");

  await tapButton(page, "Retry");

  await expect(getVisibleText(page, "Marked as done")).toBeVisible();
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
  await tapAndLoseResponse(page, "Approve");

  await tapButton(page, "Retry");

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
