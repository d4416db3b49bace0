import { act, renderHook, screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import { endSession } from "@/shared/session/sessionStore";
import {
  attachFromLibrary,
  buildPickedMedia,
  serveJobAttachments,
  waitForAbort,
} from "@test/attachments";
import { buildAttachment, buildJob } from "@test/factories";
import { pressButton } from "@test/interactions";
import { firePushMessage } from "@test/notifications";
import { renderApp, SESSION_TOKEN } from "@test/renderApp";
import { API_URL, http, server } from "@test/server";

import { useUploadCount } from "../uploadStore";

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

async function startFailingUpload() {
  const context = await openJob();
  context.uploadFile.mockRejectedValueOnce(new Error("Connection reset"));
  await attachFromLibrary(context.services, [buildPickedMedia()]);
  await screen.findByText("1 file wasn’t uploaded");
  return context;
}

it("shows an uploaded photo in the grid in place of its progress", async () => {
  const { services } = await openJob();

  await attachFromLibrary(services, [buildPickedMedia()]);

  expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  expect(screen.queryByText("Uploading 1 file…")).not.toBeOnTheScreen();
});

it("sends the file to the upload URL with the session token", async () => {
  const { calls, request } = await startPendingUploads();

  expect(request.destination).toEqual({
    uri: `${API_URL}/attachments/${calls.createdIds[0]}/content`,
    headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
  });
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

it("uploads the next file after one fails", async () => {
  const { services, uploadFile } = await openJob();
  uploadFile.mockRejectedValueOnce(new Error("Connection reset"));

  await attachFromLibrary(services, [buildPickedMedia(), buildPickedMedia()]);

  expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  expect(screen.getByText("1 file wasn’t uploaded")).toBeOnTheScreen();
});

it("retries with a new attachment and deletes the failed one", async () => {
  const { calls } = await startFailingUpload();

  await pressButton("Retry upload");

  await screen.findByRole("button", { name: "Photo 1 of 1" });
  const [failedId, retriedId] = calls.createdIds;
  expect(retriedId).not.toBe(failedId);
  expect(calls.deletedIds).toEqual([failedId]);
});

it("offers a retry when the confirmation gets no response", async () => {
  const { services } = await openJob();
  server.use(
    http.post("/attachments/{attachment_id}/confirm", ({ response }) =>
      response.untyped(HttpResponse.error()),
    ),
  );

  await attachFromLibrary(services, [buildPickedMedia()]);

  expect(await screen.findByRole("button", { name: "Retry upload" })).toBeOnTheScreen();
});

it("gives the reason and no retry for a file that the server refuses", async () => {
  const { services, uploadFile } = await openJob();
  const body = JSON.stringify({ code: "unsupported_media_type", message: "Undecodable file" });
  uploadFile.mockResolvedValue({ status: 415, body });

  await attachFromLibrary(services, [buildPickedMedia()]);

  expect(await screen.findByText(/This format isn’t supported/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry upload" })).not.toBeOnTheScreen();
});

it("gives the reason and no retry for a file that the system purged", async () => {
  const { services } = await openJob();
  services.userFileStore.hasFile.mockReturnValue(false);

  await attachFromLibrary(services, [buildPickedMedia()]);

  expect(await screen.findByText(/The file is no longer available/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry upload" })).not.toBeOnTheScreen();
});

it("deletes the local copy of an uploaded file", async () => {
  const { services } = await openJob();
  const file = buildPickedMedia();

  await attachFromLibrary(services, [file]);

  await screen.findByRole("button", { name: "Photo 1 of 1" });
  expect(services.userFileStore.deleteFile).toHaveBeenCalledWith(file.uri);
});

it("stops counting a failed upload once the job lists its attachment", async () => {
  const { job, calls, services } = await startFailingUpload();
  serveJobAttachments({ ...job, attachments: [buildAttachment({ id: calls.createdIds[0] })] });

  await firePushMessage(services, { type: "ready" });

  await screen.findByRole("button", { name: "Photo 1 of 1" });
  expect(renderHook(useUploadCount).result.current).toBe(0);
});

it("deletes the attachment of a failed upload that the user removes", async () => {
  const { calls } = await startFailingUpload();

  await pressButton("Remove photo 1");

  await waitFor(() => expect(calls.deletedIds).toEqual(calls.createdIds));
  expect(screen.queryByText("1 file wasn’t uploaded")).not.toBeOnTheScreen();
});

it("cancels a running upload without reporting a failure", async () => {
  const { calls, request } = await startPendingUploads();

  await pressButton("Remove photo 1");

  await waitFor(() => expect(calls.deletedIds).toContain(calls.createdIds[0]));
  expect(request.signal.aborted).toBe(true);
  expect(screen.queryByText(/An upload failed/)).not.toBeOnTheScreen();
});

it("stops running and waiting uploads at sign-out", async () => {
  const { services, uploadFile, request } = await startPendingUploads(2);

  await act(() => endSession(services));

  expect(request.signal.aborted).toBe(true);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});
