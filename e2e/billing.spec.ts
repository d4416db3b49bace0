import { approveBillingRequest, createBillingRequest, createDoneJobs } from "./support/api";
import { expect, getVisibleText, tapButton, test } from "./support/fixtures";

test("a customer reduces a billing request", async ({ openApp, provider, customer, project }) => {
  await createDoneJobs(provider, project);
  const providerPage = await openApp(provider);
  await tapButton(providerPage, /^Done, not invoiced/);
  await tapButton(providerPage, "Choose jobs to invoice");
  await tapButton(providerPage, "Select all");
  await tapButton(providerPage, "Ask permission");
  await tapButton(providerPage, "Send request");
  await expect(getVisibleText(providerPage, "Waiting for permission")).toHaveCount(3);

  const customerPage = await openApp(customer);
  await tapButton(customerPage, "Review request");
  await customerPage.getByRole("checkbox", { name: "Video intercom" }).tap();
  await tapButton(customerPage, "Send reduced list");
  await tapButton(customerPage, "Send");

  await expect(getVisibleText(customerPage, "Approved in part")).toBeVisible();
  await expect(getVisibleText(customerPage, "You approved 2 of 3")).toBeVisible();
  await expect(providerPage.getByRole("checkbox", { name: "Approved" })).toHaveCount(2);
  await providerPage.getByRole("checkbox", { name: "Video intercom" }).tap();
  await expect(providerPage.getByRole("button", { name: "Ask permission" })).toBeEnabled();
});

test("a provider links an invoice", async ({ openApp, provider, customer, project }) => {
  const jobs = await createDoneJobs(provider, project);
  const approvedJobs = jobs.slice(1);
  await approveBillingRequest(
    customer,
    await createBillingRequest(provider, project, jobs),
    approvedJobs,
  );
  const page = await openApp(provider);
  await expect(page.getByRole("button", { name: "Done, not invoiced: 3 jobs" })).toBeVisible();

  await page.getByRole("tab", { name: "Invoicing" }).tap();
  await tapButton(page, "Link invoice");
  await page.getByLabel("Invoice number").fill("2025/041");
  await tapButton(page, "Mark 2 jobs as invoiced");

  for (const job of approvedJobs) {
    await page.getByRole("button", { name: job.title }).tap();
    await expect(getVisibleText(page, "Invoiced · 2025/041")).toBeVisible();
    await expect(page.getByRole("button", { name: "Reopen" })).toBeDisabled();
    await tapButton(page, "Back");
  }
  await tapButton(page, "Back");
  await page.getByRole("tab", { name: "Home" }).tap();
  await expect(
    page.getByRole("button", { name: "Done, not invoiced: 1 job, €540.00" }),
  ).toBeVisible();
});

test("a job in a pending request is not selectable", async ({ openApp, provider, project }) => {
  const [requestedJob] = await createDoneJobs(provider, project);
  await createBillingRequest(provider, project, [requestedJob]);
  const page = await openApp(provider, `/projects/${project.id}/checklist`);

  await getVisibleText(page, requestedJob.title).tap();

  await expect(page.getByText("This job is already in a request.")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: requestedJob.title })).toHaveCount(0);
  await expect(getVisibleText(page, "No jobs selected")).toBeVisible();
});

test("a rejected request shows its reason to the provider and frees its jobs", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const request = await createBillingRequest(
    provider,
    project,
    await createDoneJobs(provider, project),
  );
  const providerPage = await openApp(provider, `/billing-requests/${request.id}`);
  const customerPage = await openApp(customer, `/billing-requests/${request.id}`);

  await tapButton(customerPage, "Reject");
  await customerPage.getByLabel("Reason (optional)").fill("Wait for the inspection");
  await tapButton(customerPage, "Reject request");

  await expect(getVisibleText(providerPage, "Giulia Conti rejected the request")).toBeVisible();
  await expect(getVisibleText(providerPage, "“Wait for the inspection”")).toBeVisible();
  await tapButton(providerPage, "Choose jobs to invoice");
  await expect(providerPage.getByRole("checkbox")).toHaveCount(3);
});

test("a cancelled request can no longer be answered on an open screen", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const request = await createBillingRequest(
    provider,
    project,
    await createDoneJobs(provider, project),
  );
  const customerPage = await openApp(customer, `/billing-requests/${request.id}`);
  await tapButton(customerPage, "Accept all");
  const providerPage = await openApp(provider, "/invoicing");

  await tapButton(providerPage, "Cancel request");
  await providerPage.getByRole("dialog").getByRole("button", { name: "Cancel request" }).tap();

  await expect(customerPage.getByRole("heading", { name: "Request cancelled" })).toBeVisible();
  await expect(customerPage.getByRole("dialog")).toHaveCount(0);
});
