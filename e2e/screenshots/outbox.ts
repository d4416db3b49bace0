import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createJob } from "../support/api";
import { attachFiles, listPhotoPaths, VIDEO_PATH } from "../support/attachments";
import { captureScreen } from "../support/captureScreen";
import { sendComment } from "../support/comments";
import { getVisibleText, tapButton, test } from "../support/fixtures";
import { restartOffline, restoreConnection, waitUntilPersisted } from "../support/offline";

function openOutbox(page: Page, t: TFunction) {
  return tapButton(page, new RegExp(t("outbox.summary.draftCount", { count: 1 })));
}

test("not sent yet", async ({ openApp, provider, project, t }) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, "/not-sent");
  await getVisibleText(page, t("outbox.emptyTitle")).waitFor();
  await captureScreen(page, "outbox-empty");

  await page.goto(`/projects/${project.id}/job-editor`);
  await page.getByRole("textbox").first().fill("Boiler room light");
  await tapButton(page, t("ui.close"));
  await waitUntilPersisted(page, job.id);
  await restartOffline(page, `/jobs/${job.id}`);
  await tapButton(page, t("outbox.pendingTitles.completion"));
  await attachFiles(page, t, [...listPhotoPaths(1), VIDEO_PATH]);
  await getVisibleText(page, t("attachments.uploads.offline", { count: 2 })).waitFor();
  await sendComment(page, t, "The power is back on in the kitchen.");
  await captureScreen(page, "outbox-job-offline");

  await restartOffline(page, "/");
  await captureScreen(page, "outbox-home-offline");

  await openOutbox(page, t);
  await captureScreen(page, "outbox-waiting");

  await provider.api.DELETE("/jobs/{job_id}", { params: { path: { job_id: job.id } } });
  await restoreConnection(page);
  await getVisibleText(page, t("outbox.refusedTitles.video")).waitFor();
  await getVisibleText(page, t("outbox.refusedTitles.comment")).waitFor();
  await page.goto("/");
  await getVisibleText(page, project.name).waitFor();
  await captureScreen(page, "outbox-home-refused");

  await openOutbox(page, t);
  await captureScreen(page, "outbox-refused");

  await page
    .getByRole("button", { name: t("outbox.discard"), exact: true })
    .first()
    .tap();
  await captureScreen(page, "outbox-discard-photo");
});

test("sending and retry", async ({ openApp, provider, project, t }) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, `/jobs/${job.id}`);
  const json = { code: "storage_quota_exceeded", message: "The upload exceeds the quota" };
  await page.route("**/attachments", (route) => route.fulfill({ status: 409, json }));
  // A route that is never fulfilled keeps the request pending.
  await page.route("**/comments", () => undefined);
  await attachFiles(page, t, listPhotoPaths(1));
  await getVisibleText(page, t("errors.codes.storage_quota_exceeded")).waitFor();
  await sendComment(page, t, "The power is back on in the kitchen.");
  await page.getByText(t("outbox.refusedToasts.upload")).waitFor({ state: "hidden" });
  await captureScreen(page, "outbox-job-refused");

  await page.goto("/not-sent");
  await getVisibleText(page, t("outbox.sections.sending")).waitFor();
  await captureScreen(page, "outbox-sending");
});
