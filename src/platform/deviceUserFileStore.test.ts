import { fileSizeByUri, resetFileSystem } from "@test/fakes/fakeFileSystem";

import { deviceUserFileStore } from "./deviceUserFileStore";

jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/fakeFileSystem"));

const PHOTO_URI = "file:///cache/userFiles/photo.jpg";

beforeEach(resetFileSystem);

it("reports a deleted file as missing", () => {
  fileSizeByUri.set(PHOTO_URI, 800_000);

  deviceUserFileStore.deleteFile(PHOTO_URI);

  expect(deviceUserFileStore.hasFile(PHOTO_URI)).toBe(false);
});

it("ignores deleteFile for a missing file", () => {
  expect(() => deviceUserFileStore.deleteFile(PHOTO_URI)).not.toThrow();
});

it("ignores deleteAllFiles when no file was ever stored", () => {
  expect(() => deviceUserFileStore.deleteAllFiles()).not.toThrow();
});
