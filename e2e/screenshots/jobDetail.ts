import type { Page } from "@playwright/test";
import { subDays } from "date-fns/subDays";

import {
  approveBillingRequest,
  createAccount,
  createBillingRequest,
  createComment,
  createInvoice,
  createJob,
  createProject,
  inviteMember,
  uploadPhoto,
} from "../support/api";
import { captureQueryStates } from "../support/captureQueryStates";
import { captureScreen } from "../support/captureScreen";
import { expect, getVisibleText, tapButton, test } from "../support/fixtures";
import { answerJob, UPCOMING_DATE, updateJob } from "../support/jobs";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestTexts";
import { API_URL } from "../support/ports";

const LONGEST_TITLE =
  "Sostituzione completa del quadro elettrico generale con interruttori magnetotermici differenziali e scaricatori di linea";

/** Moves every timestamp in the responses of `apiPath` back by `dayCount` days. */
async function backdateResponse(page: Page, apiPath: string, dayCount: number) {
  await page.route(API_URL + apiPath, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/\d{4}-\d\d-\d\dT[^"]+/g, (timestamp) =>
      subDays(timestamp, dayCount).toISOString(),
    );
    await route.fulfill({ response, body });
  });
}

test("job detail of a customer", async ({ openApp, provider, customer, project, t }) => {
  const job = await createJob(provider, project, {
    priority: "high",
    description: "The old one has no safety switch. New 20-way panel, every circuit labelled.",
  });
  await uploadPhoto(provider, job, "breaker-panel.jpg");
  await uploadPhoto(provider, job, "wall-sockets.jpg");
  const page = await openApp(customer, `/jobs/${job.id}`);
  await expect(page.getByText(t("jobs.answer.question"))).toBeVisible();
  await captureScreen(page, "jobs-detail-customer");

  await page.getByRole("button", { name: t("jobs.answer.accept.action"), exact: true }).click();
  await captureScreen(page, "jobs-detail-accept");

  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("ui.close") })
    .click();
  await page.getByRole("button", { name: t("jobs.answer.reject.action"), exact: true }).click();
  await page.getByLabel(t("jobs.answer.reject.reason")).fill("Not needed");
  await captureScreen(page, "jobs-detail-reject");

  await page.getByRole("button", { name: t("jobs.answer.reject.confirm") }).click();
  await expect(page.getByText(t("jobs.detail.rejectReason"))).toBeVisible();
  await captureScreen(page, "jobs-detail-rejected");

  await provider.api.DELETE("/jobs/{job_id}", { params: { path: { job_id: job.id } } });
  await expect(page.getByText(t("jobs.detail.deletedTitle"))).toBeVisible();
  await captureScreen(page, "jobs-detail-deleted");
});

test("job that changed since it was accepted", async ({ openApp, provider, customer, t }) => {
  await provider.api.PATCH("/me", { body: { phoneNumber: "+39 333 123 4567" } });
  const project = await createProject(provider, { vatRate: "22" });
  await inviteMember(provider, project, customer.user.email);
  const job = await createJob(provider, project, {
    title: "Three worktop sockets",
    description: "Flush fitted. Tiles are included.",
    amount: "140.00",
    plannedDate: UPCOMING_DATE,
  });
  const editedJob = await updateJob(provider, await answerJob(customer, job, "accept"), {
    description: "Flush fitted. Tiles are not included.",
    priceItems: [
      { description: "Labour", quantity: "3", unitPrice: "45" },
      { description: "Socket", quantity: "3", unitPrice: "15" },
    ],
  });
  const page = await openApp(customer, `/jobs/${job.id}`);
  await expect(page.getByText(t("jobs.changes.byCurrentUser.accepted"))).toBeVisible();
  await captureScreen(page, "jobs-detail-changed");

  await tapButton(page, t("jobs.answer.accept.action"));
  await updateJob(provider, editedJob, { title: "Three sockets, without the cover plates" });
  await expect(page.getByRole("dialog")).toContainText(t("jobs.changes.unreviewedTitle"));
  await captureScreen(page, "jobs-detail-changed-in-sheet");

  await tapButton(page, t("ui.close"));
  await page.getByRole("heading", { name: "Three sockets" }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, "jobs-detail-changed-while-open");

  await page.getByRole("button", { name: t("jobs.history.byCurrentUser.accepted") }).click();
  await captureScreen(page, "jobs-detail-snapshot");
});

test("timeline of a job of several days", async ({ openApp, provider, customer, project, t }) => {
  const job = await createJob(provider, project);
  await answerJob(customer, job, "accept");
  await uploadPhoto(provider, job, "breaker-panel.jpg");
  await uploadPhoto(provider, job, "wall-sockets.jpg");
  await createComment(customer, job, "How long will the power be off?");
  await createComment(provider, job, "About two hours this morning.");
  const page = await openApp(provider);
  await backdateResponse(page, `/jobs/${job.id}/events`, 9);
  await backdateResponse(page, `/jobs/${job.id}`, 1);
  await page.goto(`/jobs/${job.id}`);
  await expect(page.getByText(t("dates.yesterdayTitle"))).toBeVisible();
  await expect(page.getByRole("heading", { name: job.title })).toBeInViewport();
  await expect(page.getByText(t("jobs.history.newComment"))).toBeVisible();
  await captureScreen(page, "jobs-timeline-new-comment");

  await tapButton(page, t("jobs.history.newComment"));
  await expect(page.getByText("About two hours this morning.")).toBeInViewport();
  await captureScreen(page, "jobs-timeline");
});

test("job at no charge", async ({ openApp, provider, project, t }) => {
  const job = await createJob(provider, project, {
    title: "Faulty spotlight, under warranty",
    status: "done",
  });
  const page = await openApp(provider, `/jobs/${job.id}`);
  await tapButton(page, t("jobs.detail.actions"));
  await captureScreen(page, "jobs-detail-menu");

  await tapButton(page, t("jobs.noCharge.mark.action"));
  await captureScreen(page, "jobs-detail-no-charge-dialog");

  await tapButton(page, t("jobs.noCharge.mark.confirm"));
  await expect(page.getByText(t("jobs.noCharge.mark.done"))).toBeVisible();
  await captureScreen(page, "jobs-detail-no-charge");
});

test("job whose request nobody can answer", async ({ openApp, provider, customer, project, t }) => {
  const job = await createJob(provider, project, { status: "done" });
  await createBillingRequest(provider, project, [job]);
  await customer.api.POST("/projects/{project_id}/leave", {
    params: { path: { project_id: project.id } },
  });
  const page = await openApp(provider, `/jobs/${job.id}`);
  await expect(page.getByText(t("jobs.lock.requested.action"))).toBeVisible();
  await captureScreen(page, "jobs-detail-no-approver");
});

test("job detail of the provider", async ({ openApp, provider, customer, project, t }) => {
  const job = await createJob(provider, project, {
    title: "Bathroom extractor fan",
    amount: "190.00",
  });
  const rejectedJob = await answerJob(customer, job, "reject", "Is there a cheaper model?");
  const editedJob = await updateJob(provider, rejectedJob, { amount: "140.00" });
  await answerJob(customer, editedJob, "accept");
  const page = await openApp(provider, `/jobs/${job.id}`);
  const menuButton = page.getByRole("button", { name: t("jobs.detail.actions") });
  const closeButton = page.getByRole("dialog").getByRole("button", { name: t("ui.close") });
  await expect(page.getByText(t("jobs.history.byCurrentUser.created"))).toBeVisible();
  await captureScreen(page, "jobs-detail-provider");

  await page.context().setOffline(true);
  await tapButton(page, t("jobs.detail.markDone"));
  await captureScreen(page, "jobs-detail-offline");
  await tapButton(page, t("jobs.detail.undoCompletion"));
  await page.context().setOffline(false);

  await menuButton.click();
  await page.getByRole("button", { name: t("jobs.detail.delete") }).click();
  await captureScreen(page, "jobs-detail-delete");
  await page.getByRole("button", { name: t("common.cancel") }).click();

  await page.getByRole("button", { name: t("jobs.detail.markDoneEarlier") }).click();
  await captureScreen(page, "jobs-detail-earlier-day");
  await closeButton.click();

  await page.getByRole("button", { name: t("jobs.detail.markDone") }).click();
  await expect(page.getByRole("button", { name: t("jobs.detail.reopen") })).toBeVisible();
  await captureScreen(page, "jobs-detail-done");

  const request = await createBillingRequest(provider, project, [job]);
  await expect(getVisibleText(page, t("jobs.tags.requested"))).toBeVisible();
  await menuButton.click();
  await captureScreen(page, "jobs-detail-requested");
  await closeButton.click();

  await approveBillingRequest(customer, request, [job]);
  await expect(getVisibleText(page, t("jobs.tags.approved"))).toBeVisible();
  await captureScreen(page, "jobs-detail-approved");

  await createInvoice(provider, project, [job]);
  await expect(page.getByText(t("jobs.lock.invoiced.action"))).toBeVisible();
  await captureScreen(page, "jobs-detail-invoiced");
});

test("job detail without data", async ({ openApp, provider, project, t }) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider);
  const path = `/jobs/${job.id}`;
  await captureQueryStates(page, t, { name: "jobs-detail", path, apiPath: path });

  await page.route(`${API_URL}${path}/events`, (route) => route.fulfill({ status: 500 }));
  await tapButton(page, t("ui.retry"));
  await expect(page.getByText(t("jobs.history.loadFailed"))).toBeVisible();
  await captureScreen(page, "jobs-detail-history-error");
});

test("job with the longest texts and amount", async ({ openApp, customer, t }) => {
  const provider = await createAccount(LONGEST_DISPLAY_NAME);
  const project = await createProject(provider, { name: LONGEST_PROJECT_NAME });
  await inviteMember(provider, project, customer.user.email);
  await createJob(provider, project, {
    title: LONGEST_TITLE,
    description: `${LONGEST_TITLE}. `.repeat(32),
    priority: "high",
    amount: "99999999.99",
    priceItems: [{ description: LONGEST_TITLE, quantity: "1", unitPrice: "99999999.99" }],
  });

  const page = await openApp(customer, `/projects/${project.id}`);
  await expect(getVisibleText(page, LONGEST_TITLE)).toBeVisible();
  await captureScreen(page, "jobs-longest-feed");

  await page.getByRole("button", { name: t("jobs.search") }).click();
  await expect(getVisibleText(page, LONGEST_TITLE)).toBeVisible();
  await captureScreen(page, "jobs-longest-list");

  await getVisibleText(page, LONGEST_TITLE).click();
  await page.getByText(t("jobs.answer.question")).scrollIntoViewIfNeeded();
  await captureScreen(page, "jobs-longest-detail");
});
