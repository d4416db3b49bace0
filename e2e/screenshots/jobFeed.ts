import {
  createBillingRequest,
  createComment,
  createDoneJobs,
  createInvoice,
  createJob,
  createProject,
  uploadPhoto,
} from "../support/api";
import { captureQueryStates } from "../support/captureQueryStates";
import { captureScreen } from "../support/captureScreen";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { answerJob, UPCOMING_DATE } from "../support/jobs";
import { API_URL } from "../support/ports";

const JOB_LIST_URL = `${API_URL}/jobs?*`;

test("feed and lists with jobs", async ({ openApp, provider, customer, project, t }) => {
  const [intercom, sockets, lights] = await createDoneJobs(provider, project);
  await provider.api.PATCH("/me", { body: { phoneNumber: "+39 333 123 4567" } });
  await answerJob(customer, intercom, "reject");
  const job = await createJob(provider, project, {
    priority: "high",
    plannedDate: UPCOMING_DATE,
    description: "The old one has no safety switch. New 20-way panel, every circuit labelled.",
  });
  await uploadPhoto(provider, job, "breaker-panel.jpg");
  await uploadPhoto(provider, job, "wall-sockets.jpg");
  await uploadPhoto(provider, lights, "kitchen-lights.jpg");
  await createComment(customer, job, "Could you come on Monday?");
  await answerJob(customer, sockets, "accept");
  await createBillingRequest(provider, project, [sockets]);
  await createInvoice(provider, project, [intercom]);
  const bakery = await createProject(provider, { name: "Bakery refit" });
  await createJob(provider, bakery, { title: "Earth wiring check", amount: null, status: "done" });

  const page = await openApp(provider, `/projects/${project.id}`);
  await expect(getVisibleText(page, job.title)).toBeVisible();
  await captureScreen(page, "jobs-feed-provider");

  await page.getByTestId("feed").hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, "jobs-feed-scrolled");

  await page.getByRole("button", { name: t("jobs.search") }).click();
  await expect(getVisibleText(page, job.title)).toBeVisible();
  await captureScreen(page, "jobs-search");

  await page.getByRole("searchbox").fill("boiler");
  await expect(page.getByText(t("jobs.list.noResultsTitle"))).toBeVisible();
  await captureScreen(page, "jobs-search-no-results");

  await page.goto("/job-list/uninvoiced");
  await expect(getVisibleText(page, lights.title)).toBeVisible();
  await captureScreen(page, "jobs-list-uninvoiced");

  await provider.api.PATCH("/projects/{project_id}", {
    params: { path: { project_id: bakery.id } },
    body: { archived: true },
  });
  await page.goto("/job-list/search");
  await expect(getVisibleText(page, t("jobs.tags.archived"))).toBeVisible();
  await captureScreen(page, "jobs-search-all-projects");

  const customerPage = await openApp(customer, `/projects/${project.id}`);
  await expect(getVisibleText(customerPage, job.title)).toBeVisible();
  await captureScreen(customerPage, "jobs-feed-customer");

  await createBillingRequest(provider, project, [lights]);
  // Reloading removes the notification banner, which would cover the summary.
  await customerPage.reload();
  await expect(
    getVisibleText(customerPage, t("billing.waiting.title", { count: 2 })),
  ).toBeVisible();
  await captureScreen(customerPage, "jobs-feed-several-requests");

  await customerPage.context().setOffline(true);
  await captureScreen(customerPage, "jobs-feed-offline");
});

test("feed and list without jobs", async ({ openApp, provider, t }) => {
  const project = await createProject(provider);
  const page = await openApp(provider, `/projects/${project.id}`);
  await expect(page.getByText(t("jobs.feed.inviteCustomer"))).toBeVisible();
  await captureScreen(page, "jobs-feed-empty");

  await page.getByRole("radio", { name: t("jobs.feed.filters.todo") }).click();
  await provider.api.PATCH("/projects/{project_id}", {
    params: { path: { project_id: project.id } },
    body: { archived: true },
  });
  await expect(page.getByText(t("errors.codes.project_archived"))).toBeVisible();
  await captureScreen(page, "jobs-feed-archived-no-results");

  await page.route(JOB_LIST_URL, (route) => route.fulfill({ status: 500 }));
  await page.getByRole("radio", { name: t("jobs.feed.filters.done") }).click();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await captureScreen(page, "jobs-feed-error");

  await page.route(JOB_LIST_URL, () => {});
  await page.getByRole("radio", { name: t("jobs.feed.filters.awaitingAnswer") }).click();
  await captureScreen(page, "jobs-feed-loading");

  await page.unrouteAll();
  await page.goto("/job-list/doneWeek");
  await expect(page.getByText(t("jobs.list.empty.done.title"))).toBeVisible();
  await captureScreen(page, "jobs-list-empty");
});

test("feed of a customer without jobs, then without membership", async ({
  openApp,
  customer,
  project,
  t,
}) => {
  const page = await openApp(customer, `/projects/${project.id}`);
  await expect(getVisibleText(page, t("jobs.feed.emptyTitle"))).toBeVisible();
  await captureScreen(page, "jobs-feed-empty-customer");

  await customer.api.POST("/projects/{project_id}/leave", {
    params: { path: { project_id: project.id } },
  });
  await expect(page.getByText(t("errors.removedMessage"))).toBeVisible();
  await captureScreen(page, "jobs-feed-removed");
});

test("unvisited feed offline", async ({ openApp, provider, project }) => {
  const job = await createJob(provider, project);
  await createJob(provider, project, {
    title: "Substation",
    amount: "99999999.99",
    status: "done",
  });
  const page = await openApp(provider);
  await page.waitForResponse(JOB_LIST_URL);
  await expect(getVisibleText(page, project.name)).toBeVisible();
  await page.context().setOffline(true);
  await getVisibleText(page, project.name).click();
  await expect(getVisibleText(page, job.title)).toBeVisible();
  await captureScreen(page, "jobs-feed-unvisited-offline");
});

test("job list without data", async ({ openApp, provider, project, t }) => {
  const job = await createJob(provider, project, { priority: "high" });
  await createJob(provider, project, { title: "Hallway dimmer", amount: "75.00" });
  const page = await openApp(provider);
  await captureQueryStates(page, t, {
    name: "jobs-list",
    path: "/job-list/todo",
    apiPath: "/jobs?*",
  });

  await tapButton(page, t("ui.retry"));
  await expect(getVisibleText(page, job.title)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, "jobs-list-offline");

  await page.getByRole("searchbox").fill("boiler");
  await expect(page.getByText(job.title)).toBeHidden();
  await captureScreen(page, "jobs-search-offline");
});
