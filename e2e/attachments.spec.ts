import { createJob } from "./support/api";
import {
  attachFiles,
  chooseFromLibrary,
  CONTENT_URL_PATTERN,
  getDecodedWidth,
  listPhotoPaths,
  pinchOut,
  uploadPhotos,
  VIDEO_PATH,
  writeOversizedVideo,
} from "./support/attachments";
import { expect, getVisibleText, test } from "./support/fixtures";

test("a 30 MB video is refused with a size message", async ({ provider, project, openApp, t }) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, `/jobs/${job.id}`);

  await attachFiles(page, t, await writeOversizedVideo());

  await expect(getVisibleText(page, "This video is 30 MB. The limit is 25 MB.")).toBeVisible();
  const requests = await page.requests();
  expect(requests.filter((request) => request.url().endsWith("/attachments"))).toEqual([]);
});

test("the provider opens a photo that the customer uploads", async ({
  provider,
  customer,
  project,
  openApp,
  t,
}) => {
  const job = await createJob(provider, project);
  const providerPage = await openApp(provider, `/jobs/${job.id}`);
  const customerPage = await openApp(customer, `/jobs/${job.id}`);

  await attachFiles(customerPage, t, listPhotoPaths(1));
  await providerPage.getByRole("button", { name: "Photo 1 of 1" }).click();

  const photo = providerPage.getByRole("img", { name: "Photo 1 of 1" });
  await expect.poll(() => getDecodedWidth(photo)).toBeGreaterThan(0);
});

test("the photos of a new job reach the customer's feed", async ({
  provider,
  customer,
  project,
  openApp,
  t,
}) => {
  const providerPage = await openApp(provider, `/projects/${project.id}`);
  await providerPage.getByRole("button", { name: "New job" }).first().click();
  await providerPage.getByRole("textbox", { name: "Title" }).fill("Replace the fuse box");
  await chooseFromLibrary(providerPage, t, listPhotoPaths(2));

  await providerPage.getByRole("button", { name: "Publish job" }).click();

  const customerPage = await openApp(customer, `/projects/${project.id}`);
  await expect(customerPage.getByRole("button", { name: "Photo 2 of 2" })).toBeVisible();
});

test("an interrupted upload is retried automatically", async ({
  provider,
  project,
  openApp,
  t,
}) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, `/jobs/${job.id}`);
  await page.route(CONTENT_URL_PATTERN, (route) => route.abort(), { times: 1 });

  await attachFiles(page, t, listPhotoPaths(1));

  await expect(page.getByRole("button", { name: "Photo 1 of 1" })).toBeVisible();
});

test("a text file with a photo's name is refused", async ({ provider, project, openApp, t }) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, `/jobs/${job.id}`);

  await attachFiles(page, t, {
    name: "a.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("text"),
  });

  await expect(page.getByText("This format isn’t supported.")).toBeVisible();
});

test("an uploaded video plays in the viewer", async ({ provider, project, openApp, t }) => {
  const job = await createJob(provider, project);
  const page = await openApp(provider, `/jobs/${job.id}`);
  await attachFiles(page, t, VIDEO_PATH);

  await page.getByRole("button", { name: "Video 1 of 1" }).click();

  const getPlaybackSeconds = () =>
    page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getPlaybackSeconds).toBeGreaterThan(0);
});

test("scrolling the viewer sideways shows the next photo", async ({
  provider,
  project,
  openApp,
}) => {
  const job = await createJob(provider, project);
  await uploadPhotos(provider, job, 3);
  const page = await openApp(provider, `/jobs/${job.id}`);
  await page.getByRole("button", { name: "Photo 2 of 3" }).click();
  await page.getByRole("img", { name: "Photo 2 of 3" }).hover();

  await page.mouse.wheel(390, 0);

  await expect(getVisibleText(page, "3 of 3")).toBeVisible();
  await expect(page.getByRole("img", { name: "Photo 3 of 3" })).toBeInViewport({ ratio: 1 });
});

test("pinching enlarges the photo", async ({ provider, project, openApp }) => {
  const job = await createJob(provider, project);
  await uploadPhotos(provider, job, 1);
  const page = await openApp(provider, `/jobs/${job.id}`);
  await page.getByRole("button", { name: "Photo 1 of 1" }).click();
  const photo = page.getByRole("img", { name: "Photo 1 of 1" });
  // The viewer ignores touches while it opens, and `hover` waits for that to end.
  await photo.hover();

  await pinchOut(page);

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
});

test("a photo that the provider deletes disappears for the customer", async ({
  provider,
  customer,
  project,
  openApp,
}) => {
  const job = await createJob(provider, project);
  await uploadPhotos(customer, job, 1);
  const providerPage = await openApp(provider, `/jobs/${job.id}`);
  const customerPage = await openApp(customer, `/jobs/${job.id}`);
  await customerPage.getByRole("button", { name: "Photo 1 of 1" }).waitFor();

  await providerPage.getByRole("button", { name: "Photo 1 of 1" }).click();
  await providerPage.getByRole("button", { name: "Delete photo" }).click();
  await providerPage.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(customerPage.getByRole("button", { name: "Photo 1 of 1" })).toBeHidden();
});
