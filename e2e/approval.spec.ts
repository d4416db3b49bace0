import { readFile } from "node:fs/promises";

import {
  approveBillingRequest,
  createBillingRequest,
  createDoneJobs,
  createInvoice,
  createJob,
} from "./support/api";
import { createDoneJob } from "./support/billing";
import { expect, getVisibleText, tapButton, test } from "./support/fixtures";
import { answerJob, updateJob } from "./support/jobs";

const REQUEST_COUNT = 12;

test("a rejected job and a raised price are flagged, and the job can be read", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const rejectedJob = await createDoneJob(provider, project, "Car charger", "900.00");
  await answerJob(customer, rejectedJob, "reject");
  const repricedJob = await createDoneJob(provider, project, "Gate motor", "200.00");
  await updateJob(provider, await answerJob(customer, repricedJob, "accept"), { amount: "650.00" });
  await createBillingRequest(provider, project, [rejectedJob, repricedJob]);
  const page = await openApp(customer);

  await tapButton(page, "Review request");
  await expect(page.getByRole("button", { name: rejectedJob.title })).toContainText(
    "You rejected this job",
  );
  await page.getByRole("checkbox", { name: rejectedJob.title }).tap();
  await page.getByRole("button", { name: repricedJob.title }).tap();
  await expect(getVisibleText(page, "Changed since you accepted it")).toBeVisible();
  await tapButton(page, "Back");
  await tapButton(page, "Send reduced list");

  const confirmation = page.getByRole("dialog");
  await expect(confirmation).toContainText("You accepted €200.00");
  await expect(confirmation).not.toContainText(rejectedJob.title);
});

test("after approving 12 requests, a customer is not asked to accept their jobs", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  for (let requestNumber = 1; requestNumber < REQUEST_COUNT; requestNumber += 1) {
    const jobs = [await createDoneJob(provider, project, `Stairwell ${requestNumber}`, "85.00")];
    await approveBillingRequest(
      customer,
      await createBillingRequest(provider, project, jobs),
      jobs,
    );
  }
  const lastJob = await createDoneJob(provider, project, "Gate motor", "650.00");
  await createBillingRequest(provider, project, [lastJob]);
  const page = await openApp(customer);

  await tapButton(page, "Review request");
  await tapButton(page, "Accept all");
  await tapButton(page, "Approve");

  await page.getByRole("heading", { name: "Approved in full" }).waitFor();
  await page.getByRole("button", { name: lastJob.title }).tap();
  await expect(getVisibleText(page, "Approved for invoicing")).toBeVisible();
  await expect(page.getByRole("button", { name: "Reject" })).toHaveCount(0);
  await tapButton(page, "Back");
  await tapButton(page, "Back");
  await expect(getVisibleText(page, "You’re up to date")).toBeVisible();
});

test("a disputed approval is in the job's history and in the approval record", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project, {
    description: "Materials included",
    status: "done",
  });
  await updateJob(provider, await answerJob(customer, job, "accept"), {
    description: "Materials NOT included",
  });
  await approveBillingRequest(customer, await createBillingRequest(provider, project, [job]), [
    job,
  ]);
  const page = await openApp(provider, `/jobs/${job.id}`);

  await expect(page.getByText("Giulia Conti approved invoicing")).toBeVisible();
  await tapButton(page, /Accepted by Giulia Conti/);
  await expect(page.getByRole("dialog")).toContainText("Materials included");
  await tapButton(page, "Close");

  await tapButton(page, "View request");
  const downloadPromise = page.waitForEvent("download");
  await tapButton(page, /Approval record/);

  const content = await readFile(await (await downloadPromise).path(), "latin1");
  expect(content).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test("after a partial invoice is unlinked, the request says which job lost its approval", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const jobs = await createDoneJobs(provider, project);
  const request = await createBillingRequest(provider, project, jobs);
  await approveBillingRequest(customer, request, jobs);
  const [omittedJob, ...invoicedJobs] = jobs;
  const invoice = await createInvoice(provider, project, invoicedJobs);
  await provider.api.DELETE("/invoices/{invoice_id}", {
    params: { path: { invoice_id: invoice.id } },
  });

  const page = await openApp(provider, `/billing-requests/${request.id}`);

  await expect(page.getByText("1 job lost its approval")).toBeVisible();
  await expect(page.getByRole("button", { name: omittedJob.title })).toContainText("Left out");
});
