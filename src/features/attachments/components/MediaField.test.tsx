import { screen } from "@testing-library/react-native";

import type { PickedMedia } from "@/shared/services/media";
import { buildPickedMedia, MEGABYTE, serveJobAttachments } from "@test/attachments";
import { buildAttachment, buildJob } from "@test/factories";
import type { FakeServices } from "@test/fakes/createFakeServices";
import { fillField, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { http, server } from "@test/server";

async function openNewJobEditor() {
  const job = buildJob();
  const calls = serveJobAttachments(job);
  server.use(
    http.post("/projects/{project_id}/jobs", ({ response }) =>
      response(201).json({ ...job, amount: null }),
    ),
  );
  const services = await renderApp({ path: `/projects/${job.projectId}` });
  await pressButton("New job");
  return { calls, services };
}

async function openEditorOfJobWithPhoto() {
  const job = buildJob();
  const attachment = buildAttachment({ jobId: job.id });
  const calls = serveJobAttachments({ ...job, attachments: [attachment] });
  await renderApp({ path: `/projects/${job.projectId}/job-editor/${job.id}` });
  return { calls, attachment };
}

async function chooseFiles(services: FakeServices, files: PickedMedia[]) {
  services.mediaPicker.pickMedia.mockResolvedValueOnce({ files, unreadableCount: 0 });
  await pressButton("Choose from library");
}

async function publishJob() {
  await fillField("Title", "Replace the fuse box");
  await pressButton("Publish job");
}

it("counts chosen files without uploading them", async () => {
  const { services, calls } = await openNewJobEditor();

  await chooseFiles(services, [buildPickedMedia(), buildPickedMedia({ mime: "video/mp4" })]);

  expect(await screen.findByText("2 of 10")).toBeOnTheScreen();
  expect(calls.createdIds).toEqual([]);
});

it("opens the video camera", async () => {
  const { services } = await openNewJobEditor();

  await pressButton("Record a video");

  expect(services.mediaPicker.pickMedia).toHaveBeenCalledWith("videoCamera", 10);
});

it("blocks the form while the picked files are converted", async () => {
  const { services } = await openNewJobEditor();
  services.mediaPicker.pickMedia.mockReturnValue(new Promise(() => undefined));

  await pressButton("Take a photo");

  expect(await screen.findByText("Preparing files…")).toBeOnTheScreen();
});

it("removes a chosen file", async () => {
  const { services } = await openNewJobEditor();
  await chooseFiles(services, [buildPickedMedia(), buildPickedMedia({ mime: "video/mp4" })]);

  await pressButton("Remove photo 1");

  expect(screen.getByText("1 of 10")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Remove video 1" })).toBeOnTheScreen();
});

it("keeps the valid files when another is refused", async () => {
  const { services } = await openNewJobEditor();
  const oversizedVideo = buildPickedMedia({ mime: "video/mp4", sizeBytes: 30 * MEGABYTE });

  await chooseFiles(services, [oversizedVideo, buildPickedMedia()]);

  expect(await screen.findByText("This video is 30 MB. The limit is 25 MB.")).toBeOnTheScreen();
  expect(screen.getByText("1 of 10")).toBeOnTheScreen();
});

it("offers no picker with ten files", async () => {
  const { services } = await openNewJobEditor();

  await chooseFiles(
    services,
    Array.from({ length: 10 }, () => buildPickedMedia()),
  );

  await screen.findByText("10 of 10");
  expect(screen.queryByRole("button", { name: "Take a photo" })).not.toBeOnTheScreen();
});

it("uploads the files after the job is published", async () => {
  const { services } = await openNewJobEditor();
  await chooseFiles(services, [buildPickedMedia(), buildPickedMedia()]);

  await publishJob();

  expect(await screen.findByRole("button", { name: "Photo 2 of 2" })).toBeOnTheScreen();
});

it("keeps a failed file on the published job, with a retry", async () => {
  const { services } = await openNewJobEditor();
  services.fileUploader.uploadFile.mockRejectedValue(new Error("Connection reset"));
  await chooseFiles(services, [buildPickedMedia()]);

  await publishJob();

  expect(await screen.findByRole("button", { name: "Retry upload" })).toBeOnTheScreen();
});

it("counts the attachments of the job being edited", async () => {
  await openEditorOfJobWithPhoto();

  expect(await screen.findByText("1 of 10")).toBeOnTheScreen();
});

it("deletes an attachment of the job being edited after a confirmation", async () => {
  const { calls, attachment } = await openEditorOfJobWithPhoto();
  await pressButton("Remove photo 1");

  await pressButton("Delete");

  expect(await screen.findByText("0 of 10")).toBeOnTheScreen();
  expect(calls.deletedIds).toEqual([attachment.id]);
});
