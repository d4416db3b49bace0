import { createDoneJobs, createProject, inviteMember } from "./support/api";
import { expect, tapButton, test } from "./support/fixtures";

test("saving a new project opens its feed", async ({ openApp, provider }) => {
  const page = await openApp(provider);

  await page.getByRole("button", { name: "New project" }).click();
  await page.getByLabel("Project name").pressSequentially("Bakery refit");
  await page.getByRole("button", { name: "Create project" }).click();

  await expect(page.getByRole("heading", { name: "Bakery refit" })).toBeVisible();
});

test("archiving a project removes its jobs from the totals", async ({
  openApp,
  provider,
  project,
}) => {
  await createDoneJobs(provider, project);
  const page = await openApp(provider);
  await page.getByRole("button", { name: "Done, not invoiced: 3 jobs" }).waitFor();

  await page.getByRole("button", { name: project.name }).click();
  await page.getByRole("button", { name: "Project options" }).click();
  await page.getByRole("button", { name: "Archive project" }).click();
  await page.getByRole("button", { name: "Archive", exact: true }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "Done, not invoiced: 0 jobs" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Archived 1 project" })).toBeVisible();
});

test("leaving the only project returns the customer to an empty Home", async ({
  openApp,
  customer,
  project,
}) => {
  const page = await openApp(customer, `/projects/${project.id}`);

  await page.getByRole("button", { name: "Project options" }).click();
  await page.getByRole("button", { name: "Leave project" }).click();
  await page.getByRole("button", { name: "Leave", exact: true }).click();

  await expect(page.getByRole("heading", { name: "Create your first project" })).toBeVisible();
});

test("leaving the first of two projects leaves the second on Home", async ({
  openApp,
  provider,
  customer,
  project,
}) => {
  const newerProject = await createProject(provider, { name: "Bakery refit" });
  await inviteMember(provider, newerProject, customer.user.email);
  const page = await openApp(customer);
  await page.getByRole("button", { name: newerProject.name }).click();

  await tapButton(page, "Project options");
  await tapButton(page, "Leave project");
  await tapButton(page, "Leave");

  await expect(page.getByRole("button", { name: project.name })).toBeVisible();
  await expect(page.getByText(newerProject.name)).toHaveCount(0);
});
