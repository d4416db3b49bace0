import { createJob } from "../support/api";
import { chooseFromLibrary, listPhotoPaths } from "../support/attachments";
import { captureScreen } from "../support/captureScreen";
import { expect, getVisibleText, test } from "../support/fixtures";
import { answerJob } from "../support/jobs";

test("editor of a new job", async ({ openApp, provider, project, t }) => {
  await createJob(provider, project, { title: "Hallway dimmer", amount: "75.00" });
  const page = await openApp(provider, `/projects/${project.id}`);
  const newJobButton = page.getByRole("button", { name: t("jobs.newJob") });
  const publishButton = page.getByRole("button", { name: t("jobs.editor.publish") });
  const amountField = page.getByLabel(t("jobs.editor.amount"));

  await newJobButton.click();
  await captureScreen(page, "jobs-editor-empty");

  await amountField.fill("100000000");
  await publishButton.click();
  await captureScreen(page, "jobs-editor-invalid");

  await page.getByLabel(t("jobs.editor.title")).fill("Replace the fuse box");
  await page
    .getByLabel(t("jobs.editor.description"))
    .fill("The old one has no safety switch. New 20-way panel, every circuit labelled.");
  await page.getByRole("radio", { name: t("jobs.priority.high") }).click();
  await amountField.fill("680");
  await chooseFromLibrary(page, t, listPhotoPaths(2));
  await captureScreen(page, "jobs-editor-filled");

  await page.getByRole("button", { name: t("ui.close") }).click();
  await page.context().setOffline(true);
  await newJobButton.click();
  await captureScreen(page, "jobs-editor-draft-offline");

  await page.context().setOffline(false);
  await publishButton.click();
  await expect(getVisibleText(page, "Replace the fuse box")).toBeVisible();
  await captureScreen(page, "jobs-editor-published");
});

test("editor of an existing job", async ({ openApp, provider, customer, project, t }) => {
  const job = await createJob(provider, project, { description: "New 20-way panel." });
  const page = await openApp(provider, `/projects/${project.id}/job-editor/${job.id}`);
  await page.getByLabel(t("jobs.editor.amount")).fill("720");
  await captureScreen(page, "jobs-editor-edit");

  await answerJob(customer, job, "accept");
  await page.getByRole("button", { name: t("jobs.editor.save") }).click();
  await expect(page.getByText(t("errors.codes.version_conflict"))).toBeVisible();
  await captureScreen(page, "jobs-editor-conflict");
});
