import {
  approveBillingRequest,
  createBillingRequest,
  createDoneJobs,
  createJob,
  createProject,
} from "../support/api";
import { rejectJob } from "../support/billing";
import { captureScreen } from "../support/captureScreen";
import { tapButton, test } from "../support/fixtures";
import { API_URL } from "../support/ports";

const JOB_COUNT_OVER_LIMIT = 510;

test("checklist with every kind of job", async ({ openApp, provider, customer, project, t }) => {
  const createDoneJob = (title: string, amount: string | null) =>
    createJob(provider, project, { title, amount, status: "done" });
  await createBillingRequest(provider, project, [
    await createDoneJob("Garage car charger", "890.00"),
  ]);
  await rejectJob(customer, await createDoneJob("Hallway dimmer", "75.00"));
  await createDoneJob("Earth wiring check", null);
  const [approvedJob] = await createDoneJobs(provider, project);
  await approveBillingRequest(
    customer,
    await createBillingRequest(provider, project, [approvedJob]),
    [approvedJob],
  );

  const page = await openApp(provider, `/projects/${project.id}/checklist`);
  await page.getByRole("checkbox").first().waitFor();
  await captureScreen(page, "billing-checklist");
  await tapButton(page, t("billing.checklist.selectAll"));
  await page.getByRole("checkbox", { name: "Hallway dimmer" }).tap();
  await tapButton(page, t("billing.ask.action"));
  await captureScreen(page, "billing-checklist-confirmation");
  await tapButton(page, t("ui.cancel"));
  await page.context().setOffline(true);
  await captureScreen(page, "billing-checklist-offline");
  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Garage car charger" }).tap();
  await captureScreen(page, "billing-checklist-locked-job");
});

test("checklist of an approved request", async ({ openApp, provider, customer, project, t }) => {
  const jobs = await createDoneJobs(provider, project);
  await approveBillingRequest(customer, await createBillingRequest(provider, project, jobs), jobs);

  const page = await openApp(provider, "/invoicing");
  const linkButton = page.getByRole("button", { name: t("billing.linkInvoice") });
  await linkButton.tap();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("ui.close") })
    .tap();
  await page.getByRole("checkbox", { name: "Video intercom" }).tap();
  await captureScreen(page, "billing-checklist-approved");
  await linkButton.tap();
  await captureScreen(page, "billing-checklist-omitted-job");
});

test("checklist of a project without members", async ({ openApp, provider, t }) => {
  const project = await createProject(provider);
  for (let index = 1; index <= JOB_COUNT_OVER_LIMIT; index++) {
    await createJob(provider, project, {
      title: `Socket ${index}`,
      amount: "35.00",
      status: "done",
    });
  }

  const page = await openApp(provider, `/projects/${project.id}/checklist`);
  await tapButton(page, t("billing.checklist.selectAll"));
  await captureScreen(page, "billing-checklist-limit");
  await tapButton(page, t("billing.ask.action"));
  await captureScreen(page, "billing-checklist-no-member");
});

test("checklist without data", async ({ openApp, provider, project, t }) => {
  const page = await openApp(provider);
  const jobsUrl = `${API_URL}/projects/${project.id}/uninvoiced-jobs`;

  await page.route(jobsUrl, () => undefined);
  await page.goto(`/projects/${project.id}/checklist`);
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, "billing-checklist-loading");

  await page.route(jobsUrl, (route) => route.abort());
  await page.reload();
  await page.getByText(t("ui.errorTitle")).waitFor();
  await captureScreen(page, "billing-checklist-error");

  await page.unroute(jobsUrl);
  await page.reload();
  await page.getByText(t("billing.checklist.emptyTitle")).waitFor();
  await captureScreen(page, "billing-checklist-empty");
});
