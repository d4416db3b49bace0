import { readFile } from "node:fs/promises";

import { unwrapResponse } from "@/shared/api/client";
import { toCalendarDate } from "@/shared/utils/dates";

import {
  approveBillingRequest,
  createBillingRequest,
  createDoneJobs,
  createInvoice,
} from "./support/api";
import { createDoneJob, createSharedProject } from "./support/billing";
import { expect, getVisibleText, tapButton, test } from "./support/fixtures";
import { API_URL } from "./support/ports";

const PROJECT_COUNT = 15;

test("asking 15 projects takes five taps, including the retry of a failed call", async ({
  openApp,
  provider,
  customer,
  project: failingProject,
}) => {
  await createDoneJobs(provider, failingProject);
  for (let projectNumber = 2; projectNumber <= PROJECT_COUNT; projectNumber += 1) {
    const project = await createSharedProject(provider, customer, {
      name: `Flat ${projectNumber}`,
    });
    await createDoneJob(provider, project, "Doorbell", "85.00");
  }
  const page = await openApp(provider);
  let callCount = 0;
  page.on("request", (request) => {
    if (request.method() === "POST" && request.url().endsWith("/billing-requests")) callCount += 1;
  });
  await page.route(
    `${API_URL}/projects/${failingProject.id}/billing-requests`,
    (route) => route.abort(),
    { times: 1 },
  );

  await tapButton(page, /^Done, not invoiced/);
  await tapButton(page, "Ask all customers");
  await tapButton(page, "Send 15 requests");
  await tapButton(page, "Send");
  await expect(page.getByRole("dialog", { name: "1 request wasn’t sent" })).toContainText(
    failingProject.name,
  );
  await tapButton(page, "Retry");

  await expect(getVisibleText(page, "15 projects already asked")).toBeVisible();
  const { items } = await unwrapResponse(customer.api.GET("/billing-requests"));
  expect(items).toHaveLength(PROJECT_COUNT);
  expect(callCount).toBe(PROJECT_COUNT + 1);
});

test("the next number follows the last linked invoice, not the latest date", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const [firstJob, secondJob, approvedJob] = await createDoneJobs(provider, project);
  await createInvoice(provider, project, [firstJob], {
    externalNumber: "7",
    invoiceDate: toCalendarDate(new Date()),
  });
  await createInvoice(provider, project, [secondJob], {
    externalNumber: "41",
    invoiceDate: "2025-03-01",
  });
  await approveBillingRequest(
    customer,
    await createBillingRequest(provider, project, [approvedJob]),
    [approvedJob],
  );
  const page = await openApp(provider, "/invoicing");

  await tapButton(page, "Link invoice");
  await tapButton(page, "Use 42");
  await tapButton(page, "Mark 1 job as invoiced");

  await expect(page.getByText("Invoice 42 linked")).toBeVisible();
});

test("Ready to invoice exports only the approved jobs", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const [approvedJob, deferredJob] = await createDoneJobs(provider, project);
  await approveBillingRequest(
    customer,
    await createBillingRequest(provider, project, [approvedJob, deferredJob]),
    [approvedJob],
  );
  const page = await openApp(provider, "/invoicing");
  const downloadPromise = page.waitForEvent("download");

  await tapButton(page, "Export CSV");

  const content = await readFile(await (await downloadPromise).path(), "utf8");
  expect(content).toContain(approvedJob.title);
  expect(content).not.toContain(deferredJob.title);
});

test("exporting no invoices says so", async ({ openApp, customer, project }) => {
  const page = await openApp(customer, `/projects/${project.id}/invoices`);

  await tapButton(page, "Export invoices");
  await tapButton(page, "All years");

  await expect(page.getByText("There are no invoices to export.")).toBeVisible();
});
