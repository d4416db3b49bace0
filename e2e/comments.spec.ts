import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { unwrapResponse } from "@/shared/api/client";
import type { JobRead } from "@/shared/api/schema.generated";

import { type Account, createComment, createJob } from "./support/api";
import { sendComment } from "./support/comments";
import { expect, getVisibleText, test } from "./support/fixtures";

const BODY = "How long will the power be off?";

async function sendCommentOffline(page: Page, t: TFunction, body: string) {
  await expect(page.getByRole("textbox", { name: "Write a comment" })).toBeVisible();
  await page.context().setOffline(true);
  await sendComment(page, t, body);
}

async function listCommentBodies(account: Account, job: JobRead) {
  const { items } = await unwrapResponse(
    account.api.GET("/jobs/{job_id}/comments", { params: { path: { job_id: job.id } } }),
  );
  return items.map((comment) => comment.body);
}

test("an offline comment is pending, then sent, and the provider is notified", async ({
  openApp,
  provider,
  customer,
  project,
  t,
}) => {
  const job = await createJob(provider, project);
  const providerPage = await openApp(provider, "/activity");
  const page = await openApp(customer, `/jobs/${job.id}`);

  await sendCommentOffline(page, t, BODY);

  await expect(getVisibleText(page, BODY)).toBeVisible();
  await expect(getVisibleText(page, "Pending")).toBeVisible();
  expect(await listCommentBodies(provider, job)).toEqual([]);

  await page.context().setOffline(false);

  await expect(getVisibleText(page, "Pending")).toBeHidden();
  expect(await listCommentBodies(provider, job)).toEqual([BODY]);
  await expect(
    getVisibleText(providerPage, `Giulia Conti commented on ${job.title}`).first(),
  ).toBeVisible();
});

test("a comment whose response is lost is stored once, before the next one", async ({
  openApp,
  provider,
  customer,
  project,
  t,
}) => {
  const job = await createJob(provider, project);
  const page = await openApp(customer, `/jobs/${job.id}`);
  let postCount = 0;
  await page.route("**/comments", async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    postCount += 1;
    const response = await route.fetch();
    return postCount === 1 ? route.abort() : route.fulfill({ response });
  });

  await sendComment(page, t, "First");
  await sendComment(page, t, "Second");

  await expect.poll(() => listCommentBodies(provider, job)).toEqual(["Second", "First"]);
  expect(postCount).toBe(3);
});

test("a comment on a job that was deleted meanwhile keeps its text in Not sent yet", async ({
  openApp,
  provider,
  customer,
  project,
  t,
}) => {
  const job = await createJob(provider, project);
  const page = await openApp(customer, `/jobs/${job.id}`);
  await sendCommentOffline(page, t, BODY);
  await provider.api.DELETE("/jobs/{job_id}", { params: { path: { job_id: job.id } } });

  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Back to Home" }).click();
  await page.getByRole("button", { name: "1 change not sent" }).click();

  await expect(getVisibleText(page, `“${BODY}”`)).toBeVisible();
  await expect(getVisibleText(page, "This job was deleted.")).toBeVisible();
});

test("a deleted comment disappears from the other side's screen", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project);
  await createComment(customer, job, BODY);
  const providerPage = await openApp(provider, `/jobs/${job.id}`);
  await expect(getVisibleText(providerPage, BODY)).toBeVisible();
  const page = await openApp(customer, `/jobs/${job.id}`);

  await page.getByRole("button", { name: "Delete comment" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(getVisibleText(providerPage, BODY)).toBeHidden();
});

test("a like made offline in the feed reaches the provider's feed", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  await createJob(provider, project);
  const providerPage = await openApp(provider, `/projects/${project.id}`);
  const page = await openApp(customer, `/projects/${project.id}`);
  const likeButton = page.getByRole("button", { name: "Like, 0 likes" });
  await expect(likeButton).toBeVisible();
  await page.context().setOffline(true);
  await likeButton.click();
  await expect(page.getByRole("button", { name: "Unlike, 1 like" })).toBeVisible();

  await page.context().setOffline(false);

  await expect(providerPage.getByRole("button", { name: "Like, 1 like" })).toBeVisible();
});

test("discarding a pending comment deletes the copy whose response was lost", async ({
  openApp,
  provider,
  customer,
  project,
  t,
}) => {
  const job = await createJob(provider, project);
  const page = await openApp(customer, `/jobs/${job.id}`);
  await page.route("**/comments*", async (route) => {
    if (route.request().method() === "POST") await route.fetch();
    await route.abort();
  });
  await sendComment(page, t, BODY);
  await expect.poll(() => listCommentBodies(provider, job)).toEqual([BODY]);

  await page.getByRole("button", { name: "Discard pending comment" }).click();
  await page.getByRole("button", { name: "Discard comment" }).click();

  await expect.poll(() => listCommentBodies(provider, job)).toEqual([]);
});

test("a comment's notification opens the job at that comment", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project, { description: "One circuit.\n".repeat(40) });
  await createComment(customer, job, BODY);
  const page = await openApp(provider, "/activity");

  await getVisibleText(page, `Giulia Conti commented on ${job.title}`).click();

  await expect(page.getByText(BODY, { exact: true })).toBeInViewport();
});
