import type { Page } from "@playwright/test";

import { MEDIA_PERMISSION_DENIED_KEY } from "@dev/preview/media/browserMediaPicker";

import { createJob } from "../support/api";
import {
  attachFiles,
  chooseFromLibrary,
  CONTENT_URL_PATTERN,
  listPhotoPaths,
  pinchOut,
  uploadPhotos,
  VIDEO_PATH,
  writeOversizedVideo,
} from "../support/attachments";
import { captureScreen } from "../support/captureScreen";
import { getVisibleText, test } from "../support/fixtures";

const SLOW_UPLOAD_BYTES_PER_SECOND = 12_000;

function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

for (const total of [1, 2, 3, 4, 10]) {
  test(`grid of ${total}`, async ({ provider, project, openApp, t }) => {
    const job = await createJob(provider, project);
    await uploadPhotos(provider, job, total);
    const page = await openApp(provider, `/projects/${project.id}`);
    const firstPhoto = getButton(page, t("attachments.photo.label", { position: 1, total }));
    await firstPhoto.waitFor();
    await captureScreen(page, `attachments-feed-grid-${total}`);

    await getVisibleText(page, job.title).click();
    await getButton(page, t("attachments.add")).waitFor();
    await firstPhoto.evaluate((photo) => photo.scrollIntoView({ block: "center" }));
    await captureScreen(page, `attachments-timeline-grid-${total}`);
  });
}

test("media field", async ({ provider, project, openApp, t }) => {
  const page = await openApp(provider, `/projects/${project.id}/job-editor`);
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, t("attachments.sources.library")).click();
  await captureScreen(page, "attachments-field-preparing");

  await (await fileChooser).setFiles(listPhotoPaths(2));
  await captureScreen(page, "attachments-field");

  await chooseFromLibrary(page, t, VIDEO_PATH);
  await chooseFromLibrary(page, t, await writeOversizedVideo());
  await page.getByRole("alert").evaluate((alert) => alert.scrollIntoView({ block: "center" }));
  await captureScreen(page, "attachments-field-refusal");

  await chooseFromLibrary(page, t, listPhotoPaths(8));
  await getVisibleText(page, t("errors.codes.attachment_limit_reached")).evaluate((alert) =>
    alert.scrollIntoView({ block: "center" }),
  );
  await captureScreen(page, "attachments-field-full");
});

test("sources, refusal and permission", async ({ customer, provider, project, openApp, t }) => {
  const job = await createJob(provider, project);
  const page = await openApp(customer, `/jobs/${job.id}`);
  await getButton(page, t("attachments.add")).click();
  await captureScreen(page, "attachments-sources");

  await page.evaluate((key) => localStorage.setItem(key, "true"), MEDIA_PERMISSION_DENIED_KEY);
  await getButton(page, t("attachments.sources.library")).click();
  await captureScreen(page, "attachments-sources-permission-denied");
  await getButton(page, t("attachments.permission.dismiss")).click();
  await page.evaluate((key) => localStorage.removeItem(key), MEDIA_PERMISSION_DENIED_KEY);

  await getButton(page, t("attachments.add")).click();
  const recorder = page.waitForEvent("filechooser");
  await getVisibleText(page, t("attachments.sources.videoCamera")).click();
  await (await recorder).setFiles(await writeOversizedVideo());
  await getButton(page, t("outbox.saveCopy")).waitFor();
  await captureScreen(page, "attachments-sources-oversized-recording");
  await getButton(page, t("ui.cancel")).click();

  await attachFiles(page, t, await writeOversizedVideo());
  await page.getByText("30 MB").waitFor();
  await captureScreen(page, "attachments-sources-oversized");

  await uploadPhotos(provider, job, 10);
  await page.getByText("30 MB").waitFor({ state: "hidden" });
  await getButton(page, t("attachments.add")).click();
  await getVisibleText(page, t("errors.codes.attachment_limit_reached")).waitFor();
  await captureScreen(page, "attachments-sources-limit");
});

test("uploads", async ({ provider, project, openApp, t }) => {
  const job = await createJob(provider, project);
  await uploadPhotos(provider, job, 2);
  const page = await openApp(provider, `/jobs/${job.id}`);
  await getButton(page, t("attachments.add")).waitFor();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.enable");
  await devTools.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: SLOW_UPLOAD_BYTES_PER_SECOND,
  });
  await attachFiles(page, t, [...listPhotoPaths(4).slice(2), VIDEO_PATH]);
  await getVisibleText(page, t("attachments.uploads.running", { count: 3 })).waitFor();
  await captureScreen(page, "attachments-uploads-running");

  await page.route(CONTENT_URL_PATTERN, (route) => route.abort());
  await getButton(page, t("attachments.uploads.retry")).waitFor();
  await captureScreen(page, "attachments-uploads-interrupted");
});

test("viewer", async ({ provider, customer, project, openApp, t }) => {
  const job = await createJob(provider, project);
  await uploadPhotos(customer, job, 9);
  const page = await openApp(provider, `/jobs/${job.id}`);
  await attachFiles(page, t, VIDEO_PATH);
  const getPhotoLabel = (position: number) => t("attachments.photo.label", { position, total: 10 });
  const videoLabel = t("attachments.video.label", { position: 10, total: 10 });

  await getButton(page, getPhotoLabel(3)).click();
  await captureScreen(page, "attachments-viewer");

  await pinchOut(page);
  await captureScreen(page, "attachments-viewer-zoomed");

  await page.getByRole("tab", { name: videoLabel }).click();
  await page.locator("video").waitFor();
  await captureScreen(page, "attachments-viewer-video");

  await getButton(page, t("attachments.video.delete")).click();
  await captureScreen(page, "attachments-viewer-delete");
  await getButton(page, t("ui.cancel")).click();

  // A route that is never fulfilled keeps the request pending.
  await page.route(CONTENT_URL_PATTERN, () => undefined);
  await page.getByRole("tab", { name: getPhotoLabel(8) }).click();
  await captureScreen(page, "attachments-viewer-loading");

  await page.route(CONTENT_URL_PATTERN, (route) => route.abort());
  await page.getByRole("tab", { name: getPhotoLabel(7) }).click();
  await getVisibleText(page, t("attachments.photo.loadFailed")).waitFor();
  await captureScreen(page, "attachments-viewer-error");

  await page.context().setOffline(true);
  await page.getByRole("tab", { name: videoLabel }).click();
  await getVisibleText(page, t("attachments.video.loadFailed")).waitFor();
  await captureScreen(page, "attachments-viewer-offline");
});
