import type { Route } from "@playwright/test";

import { createJob } from "../support/api";
import { chooseFromLibrary, listPhotoPaths } from "../support/attachments";
import { captureScreen } from "../support/captureScreen";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { answerJob, UPCOMING_DATE } from "../support/jobs";
import { API_URL } from "../support/ports";

test("editor of a new job", async ({ openApp, provider, project, language, t }) => {
  await createJob(provider, project, { title: "Hallway dimmer", amount: "75.00" });
  const page = await openApp(provider, `/projects/${project.id}`);
  const newJobButton = page.getByRole("button", { name: t("jobs.newJob") });
  const publishButton = page.getByRole("button", { name: t("jobs.editor.publish") });
  const amountField = page.getByLabel(t("jobs.editor.amount"));

  await newJobButton.click();
  await captureScreen(page, "jobs-editor-empty");

  await amountField.fill(language === "en" ? "1.250" : "1,250");
  await publishButton.click();
  await captureScreen(page, "jobs-editor-invalid");

  await page.getByLabel(t("jobs.editor.title")).fill("Replace the fuse box");
  await page
    .getByLabel(t("jobs.editor.description"))
    .fill("The old one has no safety switch. New 20-way panel, every circuit labelled.");
  await page.getByRole("radio", { name: t("jobs.priority.high") }).click();
  await amountField.fill("680");
  await chooseFromLibrary(page, t, listPhotoPaths(2));
  await captureScreen(page, "jobs-editor-filled");

  await page.getByRole("button", { name: t("ui.close") }).click();
  await page.context().setOffline(true);
  await newJobButton.click();
  await captureScreen(page, "jobs-editor-drafts-offline");

  await page.getByRole("button", { name: "Replace the fuse box" }).click();
  await captureScreen(page, "jobs-editor-draft");

  await page.context().setOffline(false);
  const pendingRoute = new Promise<Route>((resolve) => {
    void page.route(`${API_URL}/projects/${project.id}/jobs`, resolve, { times: 1 });
  });
  await publishButton.click();
  await captureScreen(page, "jobs-editor-submitting");

  await tapButton(page, t("ui.close"));
  await newJobButton.click();
  await page.getByRole("button", { name: "Replace the fuse box" }).click();
  await captureScreen(page, "jobs-editor-still-sending");

  await (await pendingRoute).abort();
  await tapButton(page, t("ui.close"));
  await newJobButton.click();
  await expect(page.getByText(t("jobs.drafts.unconfirmed"))).toBeVisible();
  await captureScreen(page, "jobs-editor-drafts-unconfirmed");

  await page.getByRole("button", { name: "Replace the fuse box" }).click();
  await publishButton.click();
  await expect(getVisibleText(page, "Replace the fuse box")).toBeVisible();
  await captureScreen(page, "jobs-editor-published");
});

test("editor with price items", async ({ openApp, provider, project, t }) => {
  const job = await createJob(provider, project, {
    amount: "292.50",
    priceItems: [{ description: "Labour", quantity: "6.5", unitPrice: "45" }],
  });
  const page = await openApp(provider, `/projects/${project.id}/job-editor?sourceJobId=${job.id}`);
  const discountField = page.getByLabel(t("jobs.priceItems.discount.unitPrice"));

  await tapButton(page, t("jobs.priceItems.charge.action"));
  await tapButton(page, t("jobs.priceItems.add"));
  await captureScreen(page, "jobs-editor-price-item-invalid");

  await page
    .getByLabel(t("jobs.priceItems.description"), { exact: true })
    .fill("Panel and breakers");
  await page.getByLabel(t("jobs.priceItems.charge.unitPrice")).fill("410");
  await tapButton(page, t("jobs.priceItems.add"));
  await tapButton(page, t("jobs.priceItems.discount.action"));
  await discountField.fill("2250");
  await tapButton(page, t("jobs.priceItems.add"));
  await captureScreen(page, "jobs-editor-price-items-negative");

  await page.getByRole("button", { name: /2.250/ }).click();
  await discountField.fill("22.50");
  await captureScreen(page, "jobs-editor-discount");

  await tapButton(page, t("common.save"));
  await page.getByRole("switch", { name: t("jobs.price.noCharge") }).scrollIntoViewIfNeeded();
  await captureScreen(page, "jobs-editor-price-items");
});

test("editor of an existing job", async ({ openApp, provider, customer, project, t }) => {
  const job = await createJob(provider, project, {
    description: "New 20-way panel.",
    plannedDate: UPCOMING_DATE,
  });
  const page = await openApp(provider, `/projects/${project.id}/job-editor/${job.id}`);
  await page.getByLabel(t("jobs.editor.amount")).fill("720");
  await captureScreen(page, "jobs-editor-edit");

  await answerJob(customer, job, "accept");
  await page.getByRole("button", { name: t("jobs.editor.save") }).click();
  await expect(page.getByText(t("errors.codes.version_conflict"))).toBeVisible();
  await captureScreen(page, "jobs-editor-conflict");

  await provider.api.DELETE("/jobs/{job_id}", { params: { path: { job_id: job.id } } });
  await page.reload();
  await expect(page.getByText(t("jobs.detail.deletedTitle"))).toBeVisible();
  await captureScreen(page, "jobs-editor-deleted");
});
