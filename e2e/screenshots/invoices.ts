import { randomUUID } from "node:crypto";

import { toCalendarDate } from "@/shared/utils/dates";

import {
  approveBillingRequest,
  createBillingRequest,
  createDoneJobs,
  createInvoice,
  createJob,
  createProject,
} from "../support/api";
import { createDoneJob } from "../support/billing";
import { captureQueryStates } from "../support/captureQueryStates";
import { captureScreen } from "../support/captureScreen";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";

test("invoices", async ({ openApp, provider, customer, project, t }) => {
  const survey = await createJob(provider, project, {
    title: "Site survey",
    amount: "150.00",
    status: "done",
  });
  await createInvoice(provider, project, [survey], {
    externalNumber: "2026/118",
    invoiceDate: "2026-12-14",
  });
  const jobs = [
    ...(await createDoneJobs(provider, project)),
    await createJob(provider, project, {
      title: "Earth wiring check",
      amount: null,
      status: "done",
    }),
  ];
  await approveBillingRequest(customer, await createBillingRequest(provider, project, jobs), jobs);
  const invoice = await createInvoice(provider, project, jobs, { note: "Due in 30 days." });
  const page = await openApp(provider, `/projects/${project.id}/invoices`);
  const invoiceCard = page.getByRole("button", { name: invoice.externalNumber });
  const closeButton = page.getByRole("button", { name: t("ui.close"), exact: true });

  await expect(invoiceCard).toBeVisible();
  await captureScreen(page, "invoices-list");

  await page.getByRole("button", { name: t("invoices.export.title") }).click();
  await captureScreen(page, "invoices-export");

  await closeButton.click();
  await invoiceCard.click();
  await captureScreen(page, "invoices-detail");

  await page.getByRole("button", { name: t("invoices.correct.action") }).click();
  await captureScreen(page, "invoices-correct");

  await closeButton.click();
  await page.getByRole("button", { name: t("invoices.unlink.action") }).click();
  await captureScreen(page, "invoices-unlink");

  await page.getByRole("button", { name: t("ui.cancel") }).click();
  await page.context().setOffline(true);
  await captureScreen(page, "invoices-detail-offline");
});

test("a year of invoices", async ({ openApp, provider, customer, project, t }) => {
  const amounts = [980, 1400, 1150, 1900, 1650, 2300, 1300, null, 1750, 2500, 1970, 1520];
  for (const [index, amount] of amounts.entries()) {
    if (amount === null) continue;
    const job = await createDoneJob(provider, project, "Stairwell lights", String(amount));
    await createInvoice(provider, project, [job], {
      externalNumber: `2026/${107 + index}`,
      invoiceDate: toCalendarDate(new Date(2026, index, 28)),
    });
  }
  await createInvoice(provider, project, await createDoneJobs(provider, project));

  const page = await openApp(customer, "/invoicing?section=invoices");
  await page.getByRole("button", { name: t("invoices.year.label") }).tap();
  await captureScreen(page, "invoices-year-picker");
  await page.getByRole("radio", { name: "2026" }).tap();
  await page.getByRole("button", { name: "2026/118" }).waitFor();
  await captureScreen(page, "invoices-year");
});

test("invoice of a customer", async ({ openApp, provider, customer, project, t }) => {
  const invoice = await createInvoice(provider, project, await createDoneJobs(provider, project));
  const page = await openApp(customer, `/invoices/${invoice.id}`);

  await expect(getVisibleText(page, invoice.externalNumber)).toBeVisible();
  await captureScreen(page, "invoices-detail-customer");

  await provider.api.DELETE("/invoices/{invoice_id}", {
    params: { path: { invoice_id: invoice.id } },
  });
  await expect(page.getByText(t("invoices.detail.notFoundTitles.unlinked"))).toBeVisible();
  await captureScreen(page, "invoices-detail-unlinked");
});

test("invoice and list without data", async ({ openApp, provider, project, t }) => {
  const page = await openApp(provider);
  const path = `/invoices/${randomUUID()}`;
  await captureQueryStates(page, t, { name: "invoices-detail", path, apiPath: path });
  await captureQueryStates(page, t, {
    name: "invoices-list",
    path: `/projects/${project.id}/invoices`,
    apiPath: "/invoices/monthly-totals?*",
  });

  await tapButton(page, t("ui.retry"));
  await expect(page.getByText(t("invoices.list.emptyTitle"))).toBeVisible();
  await captureScreen(page, "invoices-list-empty");
});

test("invoice with the longest texts", async ({ openApp, provider }) => {
  const longText = "Rifacimento completo dell’impianto elettrico condominiale ".repeat(9);
  const project = await createProject(provider, { name: longText.slice(0, 80) });
  const job = await createJob(provider, project, {
    title: longText.slice(0, 120),
    amount: "99999999.99",
    status: "done",
  });
  const externalNumber = "FT-2027/".padEnd(40, "0");
  await createInvoice(provider, project, [job], { externalNumber, note: longText.slice(0, 500) });
  const page = await openApp(provider, `/projects/${project.id}/invoices`);
  const invoiceCard = page.getByRole("button", { name: externalNumber });

  await expect(invoiceCard).toBeVisible();
  await captureScreen(page, "invoices-list-longest");

  await invoiceCard.click();
  await captureScreen(page, "invoices-detail-longest");
});

test("link invoice", async ({ openApp, provider, project, t }) => {
  const invoicedJob = await createJob(provider, project, { status: "done" });
  const invoiceDate = toCalendarDate(new Date());
  const otherProject = await createProject(provider, { name: "Bakery refit" });
  const otherJob = await createJob(provider, otherProject, { status: "done" });
  await createInvoice(provider, otherProject, [otherJob], { invoiceDate });
  await createInvoice(provider, project, [invoicedJob], {
    externalNumber: "2027/002",
    invoiceDate,
  });
  const jobs = await createDoneJobs(provider, project);
  const page = await openApp(provider, `/projects/${project.id}/checklist`);
  const numberField = page.getByRole("textbox", { name: t("invoices.form.number") });
  const submitButton = page.getByRole("button", {
    name: t("invoices.link.submit", { count: jobs.length }),
  });

  for (const job of jobs) await page.getByRole("checkbox", { name: job.title }).click();
  await page.getByRole("button", { name: t("invoices.link.title") }).click();
  await captureScreen(page, "invoices-link-next-number");

  await submitButton.click();
  await captureScreen(page, "invoices-link-invalid");

  await numberField.fill("2027/002");
  await submitButton.click();
  await expect(page.getByText(t("errors.codes.duplicate_invoice_number"))).toBeVisible();
  await captureScreen(page, "invoices-link-duplicate");

  await numberField.fill("2027/001");
  await page.getByRole("dialog").getByText(otherProject.name).waitFor();
  await captureScreen(page, "invoices-link-number-warning");

  await numberField.fill("2027/003");
  await captureScreen(page, "invoices-link");

  await page.getByRole("button", { name: t("invoices.form.date") }).click();
  await captureScreen(page, "invoices-link-calendar");

  const calendar = page.getByRole("dialog", { name: t("ui.chooseDate") });
  await calendar.getByRole("button", { name: t("ui.close") }).click();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: t("invoices.copy.action") }).click();
  await captureScreen(page, "invoices-link-offline-copied");
});
