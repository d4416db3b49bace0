// Each test starts on Home with 30 projects. Typing and choosing jobs do not count as taps.
import {
  createBillingRequest,
  createDoneJobs,
  createJob,
  createProject,
  inviteMember,
} from "./support/api";
import { expect, tapButton, test } from "./support/fixtures";

const OTHER_PROJECT_COUNT = 29;

test.beforeEach(async ({ provider, customer }) => {
  for (let projectNumber = 1; projectNumber <= OTHER_PROJECT_COUNT; projectNumber += 1) {
    const otherProject = await createProject(provider, { name: `Flat ${projectNumber}` });
    await inviteMember(provider, otherProject, customer.user.email);
    await createJob(provider, otherProject, { status: "done" });
  }
});

test("posting a job takes three taps", async ({ openApp, provider, project }) => {
  const page = await openApp(provider);

  await tapButton(page, new RegExp(project.name));
  await tapButton(page, "New job");
  await expect(page.getByLabel("Title")).toBeFocused();
  await page.keyboard.type("Oven supply line");
  await tapButton(page, "Publish job");

  await expect(page.getByText("Job published")).toBeVisible();
});

test("posting a job to a project found by search takes four taps", async ({
  openApp,
  provider,
}) => {
  const page = await openApp(provider);

  await tapButton(page, "Search projects and jobs");
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.keyboard.type("Flat 7");
  await tapButton(page, /^Flat 7/);
  await tapButton(page, "New job");
  await expect(page.getByLabel("Title")).toBeFocused();
  await page.keyboard.type("Oven supply line");
  await tapButton(page, "Publish job");

  await expect(page.getByText("Job published")).toBeVisible();
});

test("asking permission takes four taps", async ({ openApp, provider, project }) => {
  const [job] = await createDoneJobs(provider, project);
  const page = await openApp(provider);

  await tapButton(page, new RegExp(project.name));
  await tapButton(page, "To invoice");
  await page.getByRole("checkbox", { name: job.title }).tap();
  await tapButton(page, "Ask permission");
  await tapButton(page, "Send request");

  await expect(page.getByText("Request sent")).toBeVisible();
});

test("approving a request takes three taps", async ({ openApp, provider, customer, project }) => {
  await createBillingRequest(provider, project, await createDoneJobs(provider, project));
  const page = await openApp(customer);

  await tapButton(page, "Review request");
  await tapButton(page, "Accept all");
  await tapButton(page, "Approve");

  await expect(page.getByRole("heading", { name: "Approved in full" })).toBeVisible();
});
