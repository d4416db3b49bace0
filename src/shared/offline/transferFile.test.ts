import type { UploadRequest } from "@/shared/services/media";
import { waitForAbort } from "@test/attachments";

import { IDLE_TIMEOUT_SECONDS, transferFile } from "./transferFile";

const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_SECONDS * 1000;

const request: UploadRequest = {
  file: { uri: "file:///photo.jpg", mime: "image/jpeg" },
  destination: { uri: "http://localhost/content", headers: {} },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it.each([
  [
    415,
    '{"code": "unsupported_media_type", "message": "mime=text/plain"}',
    "unsupported_media_type",
  ],
  [413, "Content Too Large", "payload_too_large"],
  [502, "<html>Bad Gateway</html>", "network_error"],
])("converts a response with status %d to an error code", async (status, body, code) => {
  const transfer = transferFile({ uploadFile: async () => ({ status, body }) }, request);

  await expect(transfer).rejects.toMatchObject({ code });
});

it("fails with network_error when the upload makes no progress", async () => {
  const transfer = transferFile({ uploadFile: waitForAbort }, request);

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  await expect(transfer).rejects.toMatchObject({ code: "network_error" });
});

it("lets a slow upload run past the timeout while it makes progress", async () => {
  async function uploadFile({ onProgress, signal }: UploadRequest) {
    for (const progress of [0.3, 0.6, 1]) {
      jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1000);
      onProgress(progress);
    }
    if (signal.aborted) throw new Error("Upload was aborted");
    return { status: 204, body: "" };
  }

  await expect(transferFile({ uploadFile }, request)).resolves.toBeUndefined();
});
