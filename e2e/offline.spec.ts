import { createComment, createDoneJobs, createJob } from "./support/api";
import { expect, getVisibleText, tapButton, test } from "./support/fixtures";
import { updateJob } from "./support/jobs";
import { blockApi, restartOffline, waitUntilPersisted } from "./support/offline";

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

test("Home says when its totals were updated if the server cannot be reached", async ({
  openApp,
  provider,
  project,
}) => {
  const page = await openApp(provider);
  await waitUntilPersisted(page, "doneTodayCount");
  await waitUntilPersisted(page, project.name);
  await blockApi(page);

  await page.reload();

  await expect(getVisibleText(page, /last updated/)).toBeVisible();
});

test("a job that only Home has listed opens from Activity after an offline restart", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project, { description: "New 20-way panel" });
  const page = await openApp(customer);
  await waitUntilPersisted(page, job.description);
  await waitUntilPersisted(page, "job_created");
  await restartOffline(page, "/activity");

  await getVisibleText(page, `New job: ${job.title}`).tap();

  await expect(getVisibleText(page, job.description)).toBeVisible();
});

test("a saved feed shows the amount that was accepted outside it", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const job = await createJob(provider, project, { amount: "100.00" });
  const page = await openApp(customer, `/projects/${project.id}`);
  await waitUntilPersisted(page, `["jobs",{"projectId":"${project.id}"`);
  await page.goto("/");
  await updateJob(provider, job, { amount: "750.00" });
  await getVisibleText(page, "€750.00").first().waitFor();
  await page.getByRole("tab", { name: "Activity" }).tap();
  await getVisibleText(page, `New job: ${job.title}`).tap();
  await tapButton(page, "Accept");
  await tapButton(page, "Accept job");
  await waitUntilPersisted(page, '"acceptance":"accepted"');

  await restartOffline(page, `/projects/${project.id}`);

  await expect(getVisibleText(page, "€750.00")).toBeVisible();
  await expect(getVisibleText(page, "Accepted")).toBeVisible();
});
