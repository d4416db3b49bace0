import { shareAsync } from "expo-sharing";

import { fileSizeByUri, resetFileSystem } from "@test/fakes/fakeFileSystem";

import { deviceFileSharer } from "./deviceFileSharer";
import { deviceUserFileStore } from "./deviceUserFileStore";

jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/fakeFileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const EXPORT_DIRECTORY_URI = "file:///cache/userFiles/exports";

function shareCsv(fileName: string) {
  return deviceFileSharer.shareFile({ fileName, mimeType: "text/csv", content: new Uint8Array(8) });
}

beforeEach(resetFileSystem);

it("shares the file under its name", async () => {
  await shareCsv("invoices.csv");

  expect(shareAsync).toHaveBeenCalledWith(`${EXPORT_DIRECTORY_URI}/invoices.csv`, {
    mimeType: "text/csv",
  });
});

it("keeps only the latest export", async () => {
  await shareCsv("first.csv");

  await shareCsv("second.csv");

  expect([...fileSizeByUri.keys()]).toEqual([`${EXPORT_DIRECTORY_URI}/second.csv`]);
});

it("leaves no export after deleteAllFiles", async () => {
  await shareCsv("invoices.csv");

  deviceUserFileStore.deleteAllFiles();

  expect([...fileSizeByUri.keys()]).toEqual([]);
});
