import type { Page } from "@playwright/test";

import { unwrapResponse } from "@/shared/api/client";

import { createJob } from "./support/api";
import { attachFiles, listPhotoPaths } from "./support/attachments";
import { sendComment } from "./support/comments";
import { expect, getVisibleText, tapButton, test } from "./support/fixtures";
import { restartOffline, restoreConnection, waitUntilPersisted } from "./support/offline";

const DRAFT_TITLES = ["Boiler room light", "Extra earth rod"];

async function openAndCompleteJob(page: Page, title: string) {
  await getVisibleText(page, title).tap();
  await tapButton(page, "Mark as done");
}

async function writeDraft(page: Page, title: string) {
  await tapButton(page, "New job");
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await tapButton(page, "Close");
}

async function publishDraft(page: Page, title: string) {
  await page.goto("/not-sent");
  await getVisibleText(page, title).tap();
  await tapButton(page, "Publish job");
  await expect(page.getByText("Job published")).toBeVisible();
}

test("work done offline arrives once after a restart and a reconnect", async ({
  openApp,
  provider,
  project,
  t,
}) => {
  test.slow();
  await createJob(provider, project, { title: "Fuse box" });
  await createJob(provider, project, { title: "Cellar sockets" });
  const page = await openApp(provider);
  await waitUntilPersisted(page, "Cellar sockets");
  await restartOffline(page);

  await getVisibleText(page, project.name).tap();
  await openAndCompleteJob(page, "Cellar sockets");
  await tapButton(page, "Back");
  await openAndCompleteJob(page, "Fuse box");
  await attachFiles(page, t, listPhotoPaths(3));
  await expect(getVisibleText(page, "3 files will be sent when you’re back online.")).toBeVisible();
  await sendComment(page, t, "Power is back on.");
  await tapButton(page, "Back");
  for (const title of DRAFT_TITLES) await writeDraft(page, title);

  await restartOffline(page, "/");
  await tapButton(page, "Offline · 6 changes and 2 drafts not sent");
  const discardButtons = page.getByRole("button", { name: /^Discard/ });
  await expect(discardButtons).toHaveCount(6);
  const reconnectTime = Date.now();
  await restoreConnection(page);
  await expect(discardButtons).toHaveCount(0);
  for (const title of DRAFT_TITLES) await publishDraft(page, title);

  const { items: jobs } = await unwrapResponse(provider.api.GET("/jobs"));
  expect(jobs).toMatchObject([
    { title: "Extra earth rod" },
    { title: "Boiler room light" },
    { title: "Cellar sockets", status: "done" },
    { title: "Fuse box", status: "done", commentCount: 1, attachments: [{}, {}, {}] },
  ]);
  expect(Date.parse(String(jobs.at(-1)?.doneAt))).toBeLessThan(reconnectTime);
});

test("a job marked as done offline is completed although the customer accepted it meanwhile", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project);
  const params = { path: { job_id: job.id } };
  const page = await openApp(provider, `/jobs/${job.id}`);
  await page.getByRole("button", { name: "Mark as done", exact: true }).waitFor();
  await page.context().setOffline(true);
  await tapButton(page, "Mark as done");
  await customer.api.POST("/jobs/{job_id}/accept", { params, body: { version: job.version } });

  await restoreConnection(page);

  await expect
    .poll(() => unwrapResponse(provider.api.GET("/jobs/{job_id}", { params })))
    .toMatchObject({ status: "done", acceptance: "accepted" });
});
