import type { Page } from "@playwright/test";

import { QUERY_CACHE_STORAGE_KEY } from "@/shared/session/storageKeys";

import { createComment, createDoneJobs, createJob } from "./support/api";
import { expect, getVisibleText, test } from "./support/fixtures";
import { API_URL } from "./support/ports";

async function waitUntilPersisted(page: Page, text: string) {
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key) ?? "", QUERY_CACHE_STORAGE_KEY))
    .toContain(text);
}

/** The preview loads its bundle over the network, so only the API is blocked during the reload. */
async function restartOffline(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
  await page.reload();
  await expect(page.getByRole("heading").first()).toBeVisible();
  await page.context().setOffline(true);
}

test("Home shows cached totals and projects after an offline restart", async ({
  openApp,
  provider,
  project,
}) => {
  await createDoneJobs(provider, project);
  const page = await openApp(provider);
  await waitUntilPersisted(page, "doneTodayCount");
  await waitUntilPersisted(page, project.name);

  await restartOffline(page);

  await expect(
    page.getByRole("button", { name: "Done, not invoiced: 3 jobs, €1,040.00" }),
  ).toBeVisible();
  await expect(getVisibleText(page, project.name)).toBeVisible();
  await expect(getVisibleText(page, /^Offline · last updated/)).toBeVisible();
});

test("a visited feed shows cached posts after an offline restart", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project, { description: "New 20-way panel" });
  const page = await openApp(customer, `/projects/${project.id}`);
  await waitUntilPersisted(page, `["jobs",{"projectId":"${project.id}"`);

  await restartOffline(page);

  await expect(getVisibleText(page, job.description)).toBeVisible();
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
});

test("an opened job shows cached comments after an offline restart", async ({
  openApp,
  provider,
  project,
}) => {
  const job = await createJob(provider, project);
  const comment = await createComment(provider, job, "Monday at 9 works for me.");
  const page = await openApp(provider, `/jobs/${job.id}`);
  await waitUntilPersisted(page, comment.body);

  await restartOffline(page);

  await expect(getVisibleText(page, comment.body)).toBeVisible();
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
});
