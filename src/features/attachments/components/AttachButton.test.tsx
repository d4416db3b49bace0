import { screen, waitFor } from "@testing-library/react-native";

import {
  attachFromLibrary,
  buildAttachments,
  buildPickedMedia,
  MEGABYTE,
  serveJobAttachments,
  waitForAbort,
} from "@test/attachments";
import { buildJob } from "@test/factories";
import { pressButton, pressElement } from "@test/interactions";
import { renderApp } from "@test/renderApp";

async function openJob(attachmentCount = 0) {
  const job = buildJob({ attachments: buildAttachments(attachmentCount) });
  const calls = serveJobAttachments(job);
  const services = await renderApp({ path: `/jobs/${job.id}` });
  const attachButton = await screen.findByRole("button", { name: "Add a photo or video" });
  return { calls, services, attachButton };
}

it.each([
  ["Take a photo", "camera"],
  ["Record a video", "videoCamera"],
  ["Choose from library", "library"],
])("opens the picker for %s with the remaining count", async (label, source) => {
  const { services, attachButton } = await openJob(3);
  await pressElement(attachButton);

  await pressElement(await screen.findByText(label));

  expect(services.mediaPicker.pickMedia).toHaveBeenCalledWith(source, 7);
});

it("refuses an oversized video before any call", async () => {
  const { services, calls } = await openJob();

  await attachFromLibrary(services, [
    buildPickedMedia({ mime: "video/mp4", sizeBytes: 30 * MEGABYTE }),
  ]);

  expect(await screen.findByText("This video is 30 MB. The limit is 25 MB.")).toBeOnTheScreen();
  expect(calls.createdIds).toEqual([]);
});

it("keeps the refusal visible while the accepted files upload", async () => {
  const { services } = await openJob();
  services.fileUploader.uploadFile.mockImplementation(waitForAbort);
  const oversizedVideo = buildPickedMedia({ mime: "video/mp4", sizeBytes: 30 * MEGABYTE });

  await attachFromLibrary(services, [oversizedVideo, buildPickedMedia()]);

  await screen.findByText("Uploading 1 file…");
  expect(screen.getByText("This video is 30 MB. The limit is 25 MB.")).toBeOnTheScreen();
});

it("counts a running upload toward the limit of ten", async () => {
  const { services, attachButton } = await openJob(9);
  services.fileUploader.uploadFile.mockImplementation(waitForAbort);
  await attachFromLibrary(services, [buildPickedMedia()]);

  await pressElement(attachButton);

  expect(await screen.findByText("A job can have at most 10 photos and videos.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Take a photo" })).toBeDisabled();
});

it("explains a denied permission instead of opening the picker", async () => {
  const { services } = await openJob();
  services.mediaPicker.requestPermission.mockResolvedValue(false);

  await attachFromLibrary(services, []);

  expect(await screen.findByText("Allow photo access")).toBeOnTheScreen();
  expect(services.mediaPicker.pickMedia).not.toHaveBeenCalled();
});

it("opens the phone's settings from the denied permission", async () => {
  const { services } = await openJob();
  services.mediaPicker.requestPermission.mockResolvedValue(false);
  await attachFromLibrary(services, []);

  await pressButton("Open Settings");

  expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

it("says so when the camera fails to open", async () => {
  const { services, attachButton } = await openJob();
  services.mediaPicker.pickMedia.mockRejectedValue(new Error("No camera activity"));
  await pressElement(attachButton);

  await pressButton("Take a photo");

  expect(await screen.findByText("We couldn’t open the camera.")).toBeOnTheScreen();
});

it("offers to save a recording that is too large", async () => {
  const { services, attachButton } = await openJob();
  const recording = buildPickedMedia({ mime: "video/mp4", sizeBytes: 30 * MEGABYTE });
  services.mediaPicker.pickMedia.mockResolvedValue({ files: [recording], unreadableCount: 0 });
  await pressElement(attachButton);
  await pressButton(/^Record a video/);

  await pressButton("Save a copy");

  const expectedFile = expect.objectContaining({ fileName: recording.fileName });
  await waitFor(() => expect(services.fileSharer.shareFile).toHaveBeenCalledWith(expectedFile));
});
