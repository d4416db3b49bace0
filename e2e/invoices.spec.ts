import { readFile } from "node:fs/promises";

import { addDays } from "date-fns/addDays";

import { unwrapResponse } from "@/shared/api/client";

import {
  approveBillingRequest,
  createBillingRequest,
  createDoneJobs,
  createInvoice,
} from "./support/api";
import { expect, getVisibleText, tapButton, test } from "./support/fixtures";

test("an invoice is corrected, then unlinked, and its jobs are approved again", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const jobs = await createDoneJobs(provider, project);
  await approveBillingRequest(customer, await createBillingRequest(provider, project, jobs), jobs);
  await createInvoice(provider, project, jobs, { externalNumber: "2027/014" });
  const page = await openApp(provider, `/projects/${project.id}/invoices`);

  await page.getByRole("button", { name: "Invoice 2027/014" }).click();
  await page.getByRole("button", { name: "Correct" }).click();
  await page.getByRole("textbox", { name: "Invoice number" }).fill("2027/041");
  await page.getByRole("button", { name: "Save changes" }).click();

  await expect(getVisibleText(page, "2027/041")).toBeVisible();

  await page.getByRole("button", { name: "Unlink" }).click();
  await page.getByRole("button", { name: "Unlink invoice" }).click();

  await expect(getVisibleText(page, "No invoices yet")).toBeVisible();
  const { items } = await unwrapResponse(provider.api.GET("/jobs"));
  expect(items.map((job) => job.billingStatus)).toEqual(["approved", "approved", "approved"]);
});

test("a customer sees an invoice without its note", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const jobs = await createDoneJobs(provider, project);
  const invoice = await createInvoice(provider, project, jobs, { note: "Often pays late" });

  const page = await openApp(customer, `/invoices/${invoice.id}`);

  await expect(getVisibleText(page, "€1,040.00")).toBeVisible();
  await expect(page.getByText("Often pays late")).toBeHidden();
});

test("the exported CSV file has a byte order mark and one row per job", async ({
  openApp,
  provider,
  project,
}) => {
  const jobs = await createDoneJobs(provider, project);
  const invoice = await createInvoice(provider, project, jobs);
  const page = await openApp(provider, `/projects/${project.id}/invoices`);
  await page.getByRole("button", { name: "Export invoices" }).click();
  const downloadPromise = page.waitForEvent("download");

  await page.getByRole("button", { name: "All years" }).click();

  const download = await downloadPromise;
  const content = await readFile(await download.path(), "utf8");
  const jobRows = content.split("\r\n").filter((row) => row.includes(invoice.externalNumber));
  expect(content).toMatch(/^\uFEFF/);
  expect(jobRows).toHaveLength(3);
});

test("Link invoice proposes the new day after midnight", async ({ openApp, provider, project }) => {
  await createDoneJobs(provider, project);
  const page = await openApp(provider, `/projects/${project.id}/checklist`);
  await tapButton(page, "Select all");
  await page.clock.setSystemTime(addDays(new Date(), 1));

  await tapButton(page, "Link invoice");

  const expectedDay = await page.evaluate(() => new Date().getDate());
  await expect(page.getByRole("button", { name: `Invoice date, ${expectedDay} ` })).toBeVisible();
});

test.describe("in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("an invoice keeps its calendar date through a correction", async ({
    openApp,
    provider,
    project,
  }) => {
    const jobs = await createDoneJobs(provider, project);
    const invoice = await createInvoice(provider, project, jobs, { invoiceDate: "2027-01-01" });
    const page = await openApp(provider, `/invoices/${invoice.id}`);

    await page.getByRole("button", { name: "Correct" }).click();
    await page.getByRole("textbox", { name: "Note" }).fill("Due in 30 days");
    await page.getByRole("button", { name: "Save changes" }).click();

    await expect(page.getByText("Correct invoice")).toBeHidden();
    await expect(getVisibleText(page, "1 Jan 2027")).toBeVisible();
  });

  test("the day chosen in the calendar becomes the invoice date", async ({
    openApp,
    provider,
    project,
  }) => {
    const jobs = await createDoneJobs(provider, project);
    const invoice = await createInvoice(provider, project, jobs, { invoiceDate: "2027-01-04" });
    const page = await openApp(provider, `/invoices/${invoice.id}`);

    await page.getByRole("button", { name: "Correct" }).click();
    await page.getByRole("button", { name: "Invoice date" }).click();
    await page.getByTestId("react-native-paper-dates-day-2027-0-1").click();
    await page.getByRole("button", { name: "Save changes" }).click();

    await expect(getVisibleText(page, "Invoice corrected")).toBeVisible();
    const { items } = await unwrapResponse(provider.api.GET("/invoices"));
    expect(items).toMatchObject([{ invoiceDate: "2027-01-01" }]);
  });
});
