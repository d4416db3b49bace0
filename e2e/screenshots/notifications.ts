import type { Page } from "@playwright/test";
import { subMinutes } from "date-fns/subMinutes";

import type { JobRead, NotificationPage } from "@/shared/api/schema.generated";
import { QUERY_CACHE_STORAGE_KEY } from "@/shared/session/storageKeys";

import {
  type Account,
  approveBillingRequest,
  createBillingRequest,
  createComment,
  createDoneJobs,
  createInvoice,
  createJob,
  uploadPhoto,
} from "../support/api";
import { captureScreen } from "../support/captureScreen";
import { expect, getVisibleText, test } from "../support/fixtures";
import { API_URL } from "../support/ports";
import { getBanner, recordSocketFrames } from "../support/sockets";

const NOTIFICATIONS_URL = `${API_URL}/notifications`;
const MINUTES_PER_DAY = 1440;
const UNREAD_COUNT = 3;

/** Rewrites the list as three unread notifications of today, then one read per earlier day. */
async function backdateNotifications(page: Page) {
  await page.route(NOTIFICATIONS_URL, async (route) => {
    const response = await route.fetch();
    const body: NotificationPage = await response.json();
    const items = body.items.map((item, index) => {
      const isUnread = index < UNREAD_COUNT;
      const ageMinutes = isUnread ? 5 * (index + 1) : MINUTES_PER_DAY * (index - 2);
      const createdAt = subMinutes(Date.now(), ageMinutes).toISOString();
      return { ...item, createdAt, readAt: isUnread ? null : createdAt };
    });
    await route.fulfill({ response, json: { ...body, items, unreadCount: UNREAD_COUNT } });
  });
  await page.reload();
}

function answerJob(customer: Account, job: JobRead, answer: "accept" | "reject", reason?: string) {
  return customer.api.POST(`/jobs/{job_id}/${answer}`, {
    params: { path: { job_id: job.id } },
    body: { version: job.version, reason },
  });
}

test("activity of a provider", async ({ openApp, provider, customer, project, t }) => {
  const fan = await createJob(provider, project, { title: "Bathroom extractor fan" });
  const heater = await createJob(provider, project, { title: "Outdoor heater" });
  const fuseBox = await createJob(provider, project);
  const [intercom, sockets, lights] = await createDoneJobs(provider, project);
  const request = await createBillingRequest(provider, project, [intercom, sockets, lights]);
  await answerJob(customer, fan, "accept");
  await uploadPhoto(customer, sockets, "wall-sockets.jpg");
  await answerJob(customer, heater, "reject", "Not needed");
  await customer.api.PUT("/jobs/{job_id}/like", { params: { path: { job_id: lights.id } } });
  await createComment(customer, fuseBox, "How long will the power be off?");
  await approveBillingRequest(customer, request, [intercom, sockets]);

  const page = await openApp(provider, "/activity");
  await backdateNotifications(page);
  await expect(getVisibleText(page, t("notifications.earlier"))).toBeVisible();
  await captureScreen(page, "notifications-provider");

  await page.unrouteAll({ behavior: "wait" });
  await page.context().setOffline(true);
  await captureScreen(page, "notifications-offline");

  await page.context().setOffline(false);
  await expect(getVisibleText(page, t("notifications.earlier"))).toBeHidden();
  await page.getByRole("button", { name: t("notifications.markAllRead") }).click();
  await expect(getVisibleText(page, t("notifications.allRead"))).toBeVisible();
  await captureScreen(page, "notifications-all-read");
});

test("activity of a customer", async ({ openApp, provider, customer, project, t }) => {
  const job = await createJob(provider, project, { status: "done" });
  const request = await createBillingRequest(provider, project, [job]);
  const params = { path: { request_id: request.id } };
  await provider.api.POST("/billing-requests/{request_id}/remind", { params });
  await provider.api.POST("/billing-requests/{request_id}/cancel", { params });
  await createInvoice(provider, project, [job]);

  const page = await openApp(customer, "/activity?notificationPermission=undetermined");
  await expect(getVisibleText(page, t("notifications.permission.allow"))).toBeVisible();
  await captureScreen(page, "notifications-customer-permission");

  await page.goto("/settings?notificationPermission=denied");
  await expect(getVisibleText(page, t("notifications.permission.denied"))).toBeVisible();
  await captureScreen(page, "notifications-permission-denied");
});

test("banner and longest texts", async ({ openApp, provider, customer, project, t }) => {
  const page = await openApp(customer);
  await recordSocketFrames(page);
  await createJob(provider, project, { title: "Hallway dimmer" });
  await expect(getBanner(page, "Hallway dimmer")).toBeVisible();
  await captureScreen(page, "notifications-banner");

  await page.getByRole("tab", { name: t("tabs.activity") }).click();
  await provider.api.PATCH("/me", { body: { displayName: "W".repeat(60) } });
  const title = "Sostituzione del quadro elettrico generale ".repeat(3).slice(0, 120);
  const job = await createJob(provider, project, { title });
  await createComment(provider, job, "Serve un sopralluogo.\n".repeat(90));
  await expect(getBanner(page, "sopralluogo")).toBeVisible();
  await captureScreen(page, "notifications-longest-texts");
});

test("activity without content", async ({ openApp, provider, t }) => {
  const page = await openApp(provider, "/activity");
  await expect(getVisibleText(page, t("notifications.emptyTitle"))).toBeVisible();
  await captureScreen(page, "notifications-empty");

  await page.addInitScript((key) => localStorage.removeItem(key), QUERY_CACHE_STORAGE_KEY);
  await page.route(NOTIFICATIONS_URL, () => undefined);
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "notifications-loading");

  await page.route(NOTIFICATIONS_URL, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByRole("button", { name: t("ui.retry") })).toBeVisible();
  await captureScreen(page, "notifications-error");
});
