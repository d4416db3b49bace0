import { createDeferred } from "@test/createDeferred";

import {
  buildUniqueEmail,
  createBillingRequest,
  createDoneJobs,
  createProject,
  inviteMember,
} from "../support/api";
import { createDoneJob, createSharedProject } from "../support/billing";
import { captureQueryStates } from "../support/captureQueryStates";
import { captureScreen } from "../support/captureScreen";
import { tapButton, test } from "../support/fixtures";
import { answerJob } from "../support/jobs";
import { LONGEST_PROJECT_NAME } from "../support/longestTexts";
import { API_URL } from "../support/ports";

test("asking all customers", async ({ openApp, provider, customer, project, t }) => {
  await createDoneJobs(provider, project);
  const bakeryProject = await createSharedProject(provider, customer, { name: "Bakery refit" });
  const [rejectedJob] = await createDoneJobs(provider, bakeryProject);
  await answerJob(customer, rejectedJob, "reject");
  const inviteeProject = await createProject(provider, { name: "Casa Neri" });
  await inviteMember(provider, inviteeProject, buildUniqueEmail("Anna Neri"));
  await createDoneJob(provider, inviteeProject, "Doorbell", "85.00");
  const unpricedProject = await createSharedProject(provider, customer, { name: "Casa Costa" });
  await createDoneJob(provider, unpricedProject, "Garden lights", "315.00");
  await createDoneJob(provider, unpricedProject, "Earth wiring check", null);
  await createDoneJob(
    provider,
    await createProject(provider, { name: "Garage Sala" }),
    "Gate motor",
    "240.00",
  );
  const requestedProject = await createSharedProject(provider, customer, { name: "Pharmacy" });
  await createBillingRequest(
    provider,
    requestedProject,
    await createDoneJobs(provider, requestedProject),
  );

  const page = await openApp(provider, "/invoicing");
  await tapButton(page, t("billing.bulk.action"));
  await page.getByRole("checkbox").first().waitFor();
  await captureScreen(page, "billing-bulk");
  await page.getByRole("button", { name: bakeryProject.name }).tap();
  await captureScreen(page, "billing-bulk-jobs");
  await tapButton(page, t("billing.bulk.jobsDone"));

  const progressCapture = createDeferred();
  await page.route(
    `${API_URL}/projects/${bakeryProject.id}/billing-requests`,
    async (route) => {
      await progressCapture.promise;
      await route.fulfill({ status: 500 });
    },
    { times: 1 },
  );
  await tapButton(page, t("billing.bulk.send", { count: 3 }));
  await captureScreen(page, "billing-bulk-confirmation");
  await tapButton(page, t("billing.bulk.confirm"));
  await captureScreen(page, "billing-bulk-progress");
  progressCapture.resolve();
  await page.getByText(t("billing.bulk.failedTitle", { count: 1 })).waitFor();
  await captureScreen(page, "billing-bulk-failed");
  await tapButton(page, t("common.retry"));
  await page.getByText(t("billing.bulk.sentProjects", { count: 4 })).waitFor();
  await captureScreen(page, "billing-bulk-sent");
});

test("asking all customers with the longest texts", async ({ openApp, provider, customer }) => {
  const project = await createSharedProject(provider, customer, { name: LONGEST_PROJECT_NAME });
  await createDoneJob(provider, project, "Solar farm", "99999999.99");

  const page = await openApp(provider, "/bulk-request");
  await page.getByRole("checkbox").waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, "billing-bulk-longest-offline");
});

test("asking all customers without data", async ({ openApp, provider, t }) => {
  const page = await openApp(provider);
  await captureQueryStates(page, t, {
    name: "billing-bulk",
    path: "/bulk-request",
    apiPath: "/eligible-projects",
  });

  await tapButton(page, t("ui.retry"));
  await page.getByText(t("billing.bulk.emptyTitle")).waitFor();
  await captureScreen(page, "billing-bulk-empty");
});
