import type { JobRead } from "@/shared/api/schema.generated";

import { createComment, createJob } from "./support/api";
import { expect, getVisibleText, tapButton, test } from "./support/fixtures";
import { updateJob } from "./support/jobs";
import { API_URL } from "./support/ports";

test("a customer rejects a job", async ({ openApp, provider, customer, project }) => {
  const job = await createJob(provider, project);
  const providerPage = await openApp(provider, "/activity");
  const customerPage = await openApp(customer, `/projects/${project.id}`);

  await customerPage.getByRole("button", { name: job.title }).click();
  await customerPage.getByRole("button", { name: "Reject" }).click();
  await customerPage.getByLabel("Reason (optional)").fill("Not needed");
  await customerPage.getByRole("button", { name: "Reject job" }).click();

  await expect(getVisibleText(customerPage, "Rejected")).toBeVisible();
  await providerPage.getByRole("button", { name: `Giulia Conti rejected ${job.title}` }).click();
  await expect(getVisibleText(providerPage, "Rejected by Giulia Conti")).toBeVisible();
  // The reason is in the post and in the history.
  await expect(getVisibleText(providerPage, "“Not needed”")).toHaveCount(2);
});

test("marking a job as done updates the totals", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project, { priority: "high" });
  const customerPage = await openApp(customer, "/activity");
  const page = await openApp(provider);

  await page.getByRole("button", { name: "High priority: 1" }).click();
  await page.getByRole("button", { name: job.title }).click();
  await page.getByRole("button", { name: "Mark as done" }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Go back" }).click();

  await expect(page.getByRole("button", { name: "High priority: 0" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Done, not invoiced: 1 job" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Done today: 1" })).toBeVisible();
  await expect(
    customerPage.getByRole("button", { name: `Job completed: ${job.title}` }),
  ).toBeVisible();
});

test("a customer cannot accept an amount that changed unseen", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project, { amount: "680.00" });
  const page = await openApp(customer, `/jobs/${job.id}`);
  await page.getByRole("button", { name: "Accept" }).click();

  await updateJob(provider, job, { amount: "900.00" });

  const sheet = page.getByRole("dialog");
  await expect(sheet.getByText("This job has just changed")).toBeVisible();
  await expect(sheet.getByText("€900.00")).toBeVisible();
  await expect(sheet.getByRole("button", { name: "Accept job" })).toBeDisabled();
});

test("a job published after a lost response does not replace the first one", async ({
  openApp,
  provider,
  project,
}) => {
  const page = await openApp(provider, `/projects/${project.id}`);
  await page.route(
    `${API_URL}/projects/${project.id}/jobs`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await tapButton(page, "New job");
  await page.getByLabel("Title").fill("Bathroom fan");
  await tapButton(page, "Publish job");
  await expect(page.getByText("We couldn’t reach the server.")).toBeVisible();
  await tapButton(page, "Close");

  await tapButton(page, "New job");
  await page.getByLabel("Title").fill("Doorbell");
  await tapButton(page, "Publish job");

  await expect(page.getByTestId("feed").getByText(/^(Doorbell|Bathroom fan)$/)).toHaveCount(2);
});

test("an edit that meets a conflict is saved together with the other edit", async ({
  openApp,
  provider,
  project,
}) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, `/jobs/${job.id}`);
  await page.getByRole("button", { name: "Job actions" }).click();
  await page.getByRole("button", { name: "Edit job" }).click();
  await page.getByLabel("Title").fill("Replace both fuse boxes");
  await updateJob(provider, job, { amount: "900.00" });

  await page.getByRole("button", { name: "Save changes" }).click();
  await expect(page.getByText("Updated by someone else")).toBeVisible();
  await page.getByRole("button", { name: "Save changes" }).click();

  await expect(page.getByRole("heading", { name: "Replace both fuse boxes" })).toBeVisible();
  await expect(getVisibleText(page, "€900.00").first()).toBeVisible();
});

test.describe("a new post in an open feed", () => {
  const OLDEST_TITLE = "Socket 1";

  test.use({ contextOptions: { reducedMotion: "no-preference" } });

  test.beforeEach(async ({ provider, project }) => {
    for (let jobNumber = 1; jobNumber <= 8; jobNumber += 1) {
      await createJob(provider, project, { title: `Socket ${jobNumber}` });
    }
  });

  test("comes into view at the top", async ({ openApp, provider, project }) => {
    const page = await openApp(provider, `/projects/${project.id}`);
    await expect(getVisibleText(page, "Socket 8")).toBeVisible();

    const job = await createJob(provider, project);

    await expect(getVisibleText(page, job.title)).toBeInViewport();
  });

  test("keeps the position of a reader further down", async ({ openApp, provider, project }) => {
    const page = await openApp(provider, `/projects/${project.id}`);
    const feed = page.getByTestId("feed");
    await getVisibleText(page, "Socket 8").hover();
    await page.mouse.wheel(0, 5000);
    await expect(getVisibleText(page, OLDEST_TITLE)).toBeInViewport();
    const getFeedHeight = () => feed.evaluate((element) => element.scrollHeight);
    const initialHeight = await getFeedHeight();

    await createJob(provider, project);
    await expect.poll(getFeedHeight).toBeGreaterThan(initialHeight);

    await expect(getVisibleText(page, OLDEST_TITLE)).toBeInViewport();
  });
});

test.describe("a job with a long conversation", () => {
  const COMMENT_COUNT = 30;
  let job: JobRead;

  test.beforeEach(async ({ provider, customer, project }) => {
    job = await createJob(provider, project);
    for (let commentNumber = 1; commentNumber <= COMMENT_COUNT; commentNumber += 1) {
      await createComment(customer, job, `Question ${commentNumber}`);
    }
  });

  test("opens at its last comment from the feed's comment button", async ({
    openApp,
    provider,
    project,
  }) => {
    const page = await openApp(provider, `/projects/${project.id}`);

    await page.getByRole("button", { name: `${COMMENT_COUNT} comments` }).click();

    await expect(getVisibleText(page, `Question ${COMMENT_COUNT}`)).toBeInViewport();
  });

  test("leads to a comment that arrives below the fold", async ({
    openApp,
    provider,
    customer,
  }) => {
    const page = await openApp(customer, `/jobs/${job.id}`);
    await expect(getVisibleText(page, "Question 1")).toBeVisible();
    await createComment(provider, job, "Wait, the price will be higher");

    await tapButton(page, "New comment");

    const timeline = page.getByTestId("timeline");
    await expect(timeline.getByText("Wait, the price will be higher")).toBeInViewport();
  });

  test("scrolls to a comment that was just sent", async ({ openApp, provider, project, t }) => {
    const page = await openApp(provider, `/projects/${project.id}`);
    await page.getByRole("button", { name: "Replace the fuse box" }).click();
    await page.getByRole("textbox", { name: "Write a comment" }).fill("Monday at 9");

    await page.getByRole("button", { name: t("comments.send") }).click();

    await expect(getVisibleText(page, "Monday at 9")).toBeInViewport();
  });
});
