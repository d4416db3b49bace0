import { fileSizeByUri, resetFileSystem } from "@test/fakes/fakeFileSystem";

import { deviceUserFileStore } from "./deviceUserFileStore";

jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/fakeFileSystem"));

const PHOTO_URI = "file:///documents/userFiles/photo.jpg";

beforeEach(resetFileSystem);

it("reports a deleted file as missing", () => {
  fileSizeByUri.set(PHOTO_URI, 800_000);

  deviceUserFileStore.deleteFile("photo.jpg");

  expect(deviceUserFileStore.hasFile("photo.jpg")).toBe(false);
});

it("moves the picked files of release 1.0 out of the cache", async () => {
  fileSizeByUri.set("file:///cache/userFiles/photo.jpg", 800_000);

  await deviceUserFileStore.restoreFiles();

  expect([...fileSizeByUri.keys()]).toEqual([PHOTO_URI]);
  expect(deviceUserFileStore.listFileNames()).toEqual(["photo.jpg"]);
});

it("ignores deleteFile for a missing file", () => {
  expect(() => deviceUserFileStore.deleteFile("photo.jpg")).not.toThrow();
});

it("ignores deleteAllFiles when no file was ever stored", () => {
  expect(() => deviceUserFileStore.deleteAllFiles()).not.toThrow();
});
