import { act, screen, waitFor } from "@testing-library/react-native";

import { endSession } from "@/shared/session/sessionStore";
import {
  attachFromLibrary,
  buildPickedMedia,
  serveJobAttachments,
  waitForAbort,
} from "@test/attachments";
import { buildJob } from "@test/factories";
import { pressButton } from "@test/interactions";
import { renderApp, restartApp, setOnline } from "@test/renderApp";

async function openJob() {
  const job = buildJob();
  const calls = serveJobAttachments(job);
  const services = await renderApp({ path: `/jobs/${job.id}` });
  return { job, calls, services, uploadFile: services.fileUploader.uploadFile };
}

/** Attaches `fileCount` photos, and returns once the first one is being transferred. */
async function startPendingUploads(fileCount = 1) {
  const context = await openJob();
  context.uploadFile.mockImplementation(waitForAbort);
  await attachFromLibrary(
    context.services,
    Array.from({ length: fileCount }, () => buildPickedMedia()),
  );
  const request = await waitFor(() => {
    const [firstCall] = context.uploadFile.mock.calls;
    if (!firstCall) throw new Error("uploadFile has not been called");
    return firstCall[0];
  });
  return { ...context, request };
}

it("shows an uploaded photo in the grid in place of its progress", async () => {
  const { services } = await openJob();

  await attachFromLibrary(services, [buildPickedMedia()]);

  expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  expect(screen.queryByText("Uploading 1 file…")).not.toBeOnTheScreen();
});

it("shows the progress of each file", async () => {
  const { request } = await startPendingUploads(2);

  act(() => request.onProgress(0.4));

  expect(screen.getByLabelText("Upload of photo 1")).toHaveAccessibilityValue({ now: 40 });
  expect(screen.getByLabelText("Upload of photo 2")).toHaveAccessibilityValue({ now: 0 });
});

it("uploads one file at a time", async () => {
  const { calls } = await startPendingUploads(3);

  expect(calls.createdIds).toHaveLength(1);
});

it.each([
  { status: 415, code: "damaged_file", reason: /^This file is damaged/, retryCount: 0 },
  { status: 409, code: "storage_quota_exceeded", reason: /^Your storage is full/, retryCount: 1 },
])(
  "explains $code, with $retryCount Retry buttons",
  async ({ status, code, reason, retryCount }) => {
    const { services, uploadFile } = await openJob();
    const body = JSON.stringify({ code, message: `Refused with code=${code}` });
    uploadFile.mockResolvedValue({ status, body });

    await attachFromLibrary(services, [buildPickedMedia()]);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: "Retry upload" })).toHaveLength(retryCount);
  },
);

it("cancels a running upload without reporting a failure", async () => {
  const { calls, request } = await startPendingUploads();
  await pressButton("Remove photo 1");

  await pressButton("Discard photo");

  await waitFor(() => expect(calls.deletedIds).toContain(calls.createdIds[0]));
  expect(request.signal.aborted).toBe(true);
  expect(screen.queryByText(/wasn’t uploaded/)).not.toBeOnTheScreen();
});

it("stops running and waiting uploads at sign-out", async () => {
  const { services, uploadFile, request } = await startPendingUploads(2);

  await act(() => endSession(services));

  expect(request.signal.aborted).toBe(true);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

it("resumes uploads after a restart, once each and in the order picked", async () => {
  const { services, uploadFile, calls } = await openJob();
  const files = [buildPickedMedia(), buildPickedMedia(), buildPickedMedia()];
  uploadFile.mockImplementationOnce(waitForAbort);
  await attachFromLibrary(services, files);
  await waitFor(() => expect(uploadFile).toHaveBeenCalled());
  uploadFile.mockClear();

  await restartApp(services, "/not-sent");

  await screen.findByText("Everything is sent");
  const uploadedUris = uploadFile.mock.calls.map(([request]) => request.file.uri);
  expect(uploadedUris).toEqual(files.map(({ fileName }) => `file:///${fileName}`));
  expect(new Set(calls.createdIds).size).toBe(3);
});

it("uploads a photo that was added offline after a reconnect", async () => {
  const { job, services } = await openJob();
  await screen.findByText(job.title);
  await setOnline(services, false);
  await attachFromLibrary(services, [buildPickedMedia()]);
  await screen.findByText("1 file will be sent when you’re back online.");

  await setOnline(services, true);

  expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
});

it("says that an interrupted upload will be retried", async () => {
  const { services, uploadFile } = await openJob();
  uploadFile.mockRejectedValue(new Error("Connection reset"));

  await attachFromLibrary(services, [buildPickedMedia()]);

  expect(await screen.findByText("Upload interrupted. We’ll keep trying.")).toBeOnTheScreen();
});

it("deletes at a restart only the files that no upload needs", async () => {
  const { job, services } = await openJob();
  const queuedFile = buildPickedMedia();
  await screen.findByText(job.title);
  await setOnline(services, false);
  await attachFromLibrary(services, [queuedFile]);
  services.userFileStore.listFileNames.mockReturnValue([queuedFile.fileName, "discarded.jpg"]);

  await restartApp(services);

  await screen.findByRole("tab", { name: "Home" });
  expect(services.userFileStore.deleteFile.mock.calls).toEqual([["discarded.jpg"]]);
});
