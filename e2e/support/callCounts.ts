// Counts the API calls that an open app makes after a change. Shared by a test and the benchmark.
import type { Page } from "@playwright/test";

import { unwrapResponse } from "@/shared/api/client";
import type { JobRead, ProjectRead } from "@/shared/api/schema.generated";

import { type Account, createBillingRequest, createComment, createJob } from "./api";
import { expect, getVisibleText, tapButton } from "./fixtures";
import { API_URL } from "./ports";

const IDLE_DURATION_MS = 700;

interface Scenario {
  provider: Account;
  customer: Account;
  project: ProjectRead;
  openApp: (account: Account, path?: string) => Promise<Page>;
}

interface CallCount {
  change: string;
  isLikeOrComment: boolean;
  /** Includes the app's own write. */
  calls: string[];
}

/** Returns the calls from the start of `action` until the app is idle. */
async function recordCalls(page: Page, action: () => Promise<unknown>) {
  const calls: string[] = [];
  page.on("request", (request) => {
    if (!request.url().startsWith(API_URL)) return;
    calls.push(`${request.method()} ${new URL(request.url()).pathname}`);
  });
  async function waitUntilIdle() {
    let callCount;
    do {
      callCount = calls.length;
      await page.waitForTimeout(IDLE_DURATION_MS);
    } while (calls.length > callCount);
  }

  await waitUntilIdle();
  const earlierCallCount = calls.length;
  await action();
  await expect.poll(() => calls.length).toBeGreaterThan(earlierCallCount);
  await waitUntilIdle();
  return calls.slice(earlierCallCount);
}

async function countCalls(page: Page, actions: Record<string, () => Promise<unknown>>) {
  const counts: CallCount[] = [];
  for (const [change, action] of Object.entries(actions)) {
    const calls = await recordCalls(page, action);
    counts.push({ change, isLikeOrComment: /like|comment/.test(change), calls });
  }
  return counts;
}

function likeJob({ api }: Account, job: JobRead) {
  return unwrapResponse(api.PUT("/jobs/{job_id}/like", { params: { path: { job_id: job.id } } }));
}

function completeJob({ api }: Account, job: JobRead) {
  const params = { path: { job_id: job.id } };
  return unwrapResponse(api.POST("/jobs/{job_id}/complete", { params, body: {} }));
}

/** The customer has scrolled through a feed of `jobCount` jobs. */
export async function countFeedCalls(scenario: Scenario, jobCount: number) {
  const { provider, customer, project, openApp } = scenario;
  const oldestJob = await createJob(provider, project, { title: "Oldest job" });
  for (let index = 1; index < jobCount; index += 1) await createJob(provider, project);
  const page = await openApp(customer, `/projects/${project.id}`);
  await page.mouse.move(160, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await getVisibleText(page, oldestJob.title).count()).toBe(1);
  }).toPass({ intervals: [200] });

  return countCalls(page, {
    "Own like": () => page.getByRole("button", { name: "Like, 0 likes" }).last().tap(),
    "Another's like": () => likeJob(provider, oldestJob),
    "Another's comment": () => createComment(provider, oldestJob, "On my way"),
    "A completion": () => completeJob(provider, oldestJob),
    "A request": () => createBillingRequest(provider, project, [oldestJob]),
    "A new job": () => createJob(provider, project),
  });
}

/** The customer has a job open, and has loaded all of its `commentCount` comments. */
export async function countJobCalls(scenario: Scenario, commentCount: number) {
  const { provider, customer, project, openApp } = scenario;
  const job = await createJob(provider, project);
  for (let index = 0; index < commentCount; index += 1) {
    await createComment(customer, job, `Note ${index}`);
  }
  const page = await openApp(customer, `/jobs/${job.id}`);
  const showEarlierButton = page.getByRole("button", { name: /^Show earlier/ });
  await showEarlierButton.waitFor();
  while (await showEarlierButton.isVisible())
    await recordCalls(page, () => showEarlierButton.tap());
  await page.getByRole("textbox", { name: "Write a comment" }).fill("Thank you");

  return countCalls(page, {
    "Own comment": () => tapButton(page, "Send comment"),
    "Another's comment": () => createComment(provider, job, "On my way"),
    "Another's like": () => likeJob(provider, job),
    "A completion": () => completeJob(provider, job),
  });
}
