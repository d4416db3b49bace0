import { File, UploadType } from "expo-file-system";

import type { UploadRequest } from "@/shared/services/media";

import { deviceFileUploader } from "./deviceFileUploader";

const mockUpload = jest.fn().mockResolvedValue({ status: 204, body: "", headers: {} });

jest.mock("expo-file-system", () => ({
  File: jest.fn(() => ({ upload: mockUpload })),
  UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
}));

const request: UploadRequest = {
  file: { uri: "file:///photo.jpg", mime: "image/jpeg" },
  destination: { uri: "http://localhost/content", headers: { Authorization: "Bearer token" } },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

it("puts the file as the multipart field that the server reads", async () => {
  await deviceFileUploader.uploadFile(request);

  expect(File).toHaveBeenCalledWith("file:///photo.jpg");
  expect(mockUpload).toHaveBeenCalledWith(
    "http://localhost/content",
    expect.objectContaining({
      httpMethod: "PUT",
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      headers: { Authorization: "Bearer token" },
      signal: request.signal,
    }),
  );
});

it.each([
  { bytesSent: 200, totalBytes: 800, expectedProgress: 0.25 },
  { bytesSent: 200, totalBytes: -1, expectedProgress: 0 },
])(
  "reports $bytesSent of $totalBytes bytes as $expectedProgress",
  async ({ expectedProgress, ...event }) => {
    await deviceFileUploader.uploadFile(request);
    const [, options] = mockUpload.mock.calls[0];

    options.onProgress(event);

    expect(request.onProgress).toHaveBeenCalledWith(expectedProgress);
  },
);
