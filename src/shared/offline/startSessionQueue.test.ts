import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { AttachmentRead } from "@/shared/api/schema.generated";
import { createSessionClients } from "@/shared/api/sessionClients";
import { buildPickedMedia, serveJobAttachments } from "@test/attachments";
import { buildAttachment, buildJob } from "@test/factories";
import { createFakeServices, type FakeServices } from "@test/fakes/createFakeServices";
import { API_URL, buildErrorResponse, http, server } from "@test/server";

import { discardQueueItem, enqueueCompletion, enqueueUploads } from "./queueActions";
import { isVisibleItem } from "./queueItems";
import { listQueueItems } from "./queueStore";
import { startSessionQueue } from "./startSessionQueue";

const job = buildJob();
const photo = buildPickedMedia();

let services: FakeServices;
let calls: ReturnType<typeof serveJobAttachments>;
let sessionController: AbortController;
let stopQueue: () => void;

function waitUntilQueueIsEmpty() {
  return waitFor(() => expect(listQueueItems()).toEqual([]));
}

/** Answers successive creations with `states`, and returns the ids in those calls. */
function mockAttachmentStates(...states: AttachmentRead["state"][]) {
  const createdIds: string[] = [];
  server.use(
    http.post("/jobs/{job_id}/attachments", async ({ request, response }) => {
      const { id } = await request.json();
      const attachment = buildAttachment({ id, state: states[createdIds.length] });
      createdIds.push(id);
      return response(201).json({ attachment, uploadUrl: `/attachments/${id}/content` });
    }),
  );
  return createdIds;
}

function mockFirstConfirmation(mockedResponse: Response) {
  server.use(
    http.post(
      "/attachments/{attachment_id}/confirm",
      ({ response }) => response.untyped(mockedResponse),
      { once: true },
    ),
  );
}

beforeEach(() => {
  onlineManager.setOnline(true);
  services = createFakeServices();
  calls = serveJobAttachments(job);
  sessionController = new AbortController();
  const session = { token: "session-token", signal: sessionController.signal };
  stopQueue = startSessionQueue(createSessionClients(services, session));
});

afterEach(() => {
  stopQueue();
  sessionController.abort();
});

it("sends a completion with the time of the tap and no version", async () => {
  const bodies: unknown[] = [];
  server.use(
    http.post("/jobs/{job_id}/complete", async ({ request, response }) => {
      bodies.push(await request.json());
      return response(200).json(job);
    }),
  );

  enqueueCompletion(job, "2027-01-08T10:30:00.000Z");

  await waitUntilQueueIsEmpty();
  expect(bodies).toEqual([{ doneAt: "2027-01-08T10:30:00.000Z" }]);
});

it.each([
  { outcome: "reopens a job that received it", doneAt: "2027-01-08T10:29:58Z", expectedCount: 1 },
  { outcome: "leaves a job that is to do", doneAt: null, expectedCount: 0 },
  {
    outcome: "leaves another phone's completion",
    doneAt: "2027-01-07T16:00:00Z",
    expectedCount: 0,
  },
])("discarding a completion $outcome", async ({ doneAt, expectedCount }) => {
  let reopenCount = 0;
  server.use(
    http.get("/jobs/{job_id}", ({ response }) => response(200).json({ ...job, doneAt })),
    http.post("/jobs/{job_id}/reopen", ({ response }) => {
      reopenCount += 1;
      return response(200).json(job);
    }),
  );
  onlineManager.setOnline(false);
  enqueueCompletion(job, "2027-01-08T10:30:00.000Z");
  listQueueItems().filter(isVisibleItem).forEach(discardQueueItem);

  onlineManager.setOnline(true);

  await waitUntilQueueIsEmpty();
  expect(reopenCount).toBe(expectedCount);
});

it("sends a file to the upload URL with the session token", async () => {
  enqueueUploads(job, [photo]);

  await waitUntilQueueIsEmpty();
  expect(services.fileUploader.uploadFile.mock.lastCall?.[0].destination).toEqual({
    uri: `${API_URL}/attachments/${calls.createdIds[0]}/content`,
    headers: { Authorization: "Bearer session-token" },
  });
});

it("deletes the local copy of an uploaded file", async () => {
  enqueueUploads(job, [photo]);

  await waitUntilQueueIsEmpty();
  expect(services.userFileStore.deleteFile).toHaveBeenCalledWith(photo.fileName);
});

it("transfers a file once when the response to its confirmation is lost", async () => {
  const createdIds = mockAttachmentStates("uploading", "ready");
  mockFirstConfirmation(HttpResponse.error());

  enqueueUploads(job, [photo]);

  await waitUntilQueueIsEmpty();
  expect(new Set(createdIds).size).toBe(1);
  expect(services.fileUploader.uploadFile).toHaveBeenCalledTimes(1);
});

it("restarts an attachment under a new id when it expires before its confirmation", async () => {
  const createdIds = mockAttachmentStates("uploading", "failed", "uploading");
  mockFirstConfirmation(buildErrorResponse(409, "invalid_state"));

  enqueueUploads(job, [photo]);

  await waitUntilQueueIsEmpty();
  expect(new Set(createdIds).size).toBe(2);
});

it("keeps the file of an upload to a deleted job", async () => {
  server.use(http.post("/jobs/{job_id}/attachments", () => buildErrorResponse(404, "not_found")));

  enqueueUploads(job, [photo]);

  await waitFor(() => expect(listQueueItems()).toMatchObject([{ errorCode: "not_found" }]));
  expect(services.userFileStore.deleteFile).not.toHaveBeenCalled();
});

it("refuses an upload whose file is missing", async () => {
  services.userFileStore.hasFile.mockReturnValue(false);

  enqueueUploads(job, [photo]);

  await waitFor(() => expect(listQueueItems()).toMatchObject([{ errorCode: "missing_file" }]));
});
