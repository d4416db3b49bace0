import {
  approveBillingRequest,
  createBillingRequest,
  createDoneJobs,
  createJob,
  createProject,
} from "../support/api";
import { createDoneJob, rejectBillingRequest } from "../support/billing";
import { captureQueryStates } from "../support/captureQueryStates";
import { captureScreen } from "../support/captureScreen";
import { tapButton, test } from "../support/fixtures";
import { answerJob, updateJob } from "../support/jobs";
import { API_URL } from "../support/ports";

const JOB_COUNT_OVER_LIMIT = 510;

test("checklist with every kind of job", async ({ openApp, provider, customer, project, t }) => {
  await createBillingRequest(provider, project, [
    await createDoneJob(provider, project, "Garage car charger", "890.00"),
  ]);
  await answerJob(
    customer,
    await createDoneJob(provider, project, "Hallway dimmer", "75.00"),
    "reject",
  );
  await createDoneJob(provider, project, "Earth wiring check", null);
  const [approvedJob, deferredJob, unapprovedJob] = await createDoneJobs(provider, project);
  await rejectBillingRequest(
    customer,
    await createBillingRequest(provider, project, [unapprovedJob]),
  );
  await approveBillingRequest(
    customer,
    await createBillingRequest(provider, project, [approvedJob, deferredJob]),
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
  await tapButton(page, t("invoices.link.title"));
  await captureScreen(page, "invoices-link-objections");
  await tapButton(page, t("ui.close"));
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
  const linkButton = page.getByRole("button", { name: t("invoices.link.title") });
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
  await captureQueryStates(page, t, {
    name: "billing-checklist",
    path: `/projects/${project.id}/checklist`,
    apiPath: `/projects/${project.id}/uninvoiced-jobs`,
  });

  await tapButton(page, t("ui.retry"));
  await page.getByText(t("billing.checklist.emptyTitle")).waitFor();
  await captureScreen(page, "billing-checklist-empty");
});

test("confirmations of a job that changes", async ({ openApp, provider, project, t }) => {
  const [job] = await createDoneJobs(provider, project);
  const page = await openApp(provider, `/projects/${project.id}/checklist`);
  const reviewButton = page.getByRole("button", { name: t("invoices.outdatedJobs.action") });
  await tapButton(page, t("billing.checklist.selectAll"));

  await tapButton(page, t("billing.ask.action"));
  const updatedJob = await updateJob(provider, job, { amount: "600.00" });
  await reviewButton.waitFor();
  await captureScreen(page, "billing-checklist-outdated");
  await reviewButton.tap();

  await tapButton(page, t("invoices.link.title"));
  await updateJob(provider, updatedJob, { amount: "650.00" });
  await reviewButton.waitFor();
  await captureScreen(page, "invoices-link-outdated");
  await reviewButton.tap();

  await page.route(`${API_URL}/projects/${project.id}/billing-requests`, () => undefined);
  await tapButton(page, t("billing.ask.action"));
  await tapButton(page, t("billing.ask.confirm"));
  await captureScreen(page, "billing-checklist-submitting");
});
