import * as ImagePicker from "expo-image-picker";

import { fileSizeByUri, resetFileSystem } from "@test/fakes/fakeFileSystem";

import { convertPhoto } from "./convertPhoto";
import { deviceMediaPicker } from "./deviceMediaPicker";
import { deviceUserFileStore } from "../deviceUserFileStore";

jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/fakeFileSystem"));
jest.mock("expo-image-picker");
jest.mock("./convertPhoto", () => ({ convertPhoto: jest.fn() }));

const picker = jest.mocked(ImagePicker);
const PHOTO_ASSET = { uri: "file:///cache/photo.heic", type: "image" } as const;
const VIDEO_ASSET = { uri: "file:///cache/video.mov", type: "video" } as const;
const CONVERTED_PHOTO = {
  fileName: "converted.jpg",
  mime: "image/jpeg",
  sizeBytes: 800_000,
};
const VIDEO = {
  fileName: "video.mov",
  mime: "video/quicktime",
  sizeBytes: 9_000_000,
};
const CANCELLED = { canceled: true, assets: null } as const;

function pickFromLibrary(...assets: Omit<ImagePicker.ImagePickerAsset, "width" | "height">[]) {
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: assets.map((asset) => ({ ...asset, width: 0, height: 0 })),
  });
  return deviceMediaPicker.pickMedia("library", 10);
}

function buildPermission(granted: boolean): ImagePicker.PermissionResponse {
  const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
  return { granted, status: granted ? GRANTED : DENIED, canAskAgain: false, expires: "never" };
}

beforeEach(() => {
  resetFileSystem();
  fileSizeByUri.set(PHOTO_ASSET.uri, 3_000_000);
  fileSizeByUri.set(VIDEO_ASSET.uri, VIDEO.sizeBytes);
  jest.mocked(convertPhoto).mockImplementation(async () => {
    const uri = "file:///cache/converted.jpg";
    fileSizeByUri.set(uri, CONVERTED_PHOTO.sizeBytes);
    return uri;
  });
});

it.each([
  ["camera", true],
  ["videoCamera", true],
  ["library", false],
] as const)("reports for %s whether its own permission is granted", async (source, expected) => {
  picker.requestCameraPermissionsAsync.mockResolvedValue(buildPermission(true));
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(buildPermission(false));

  expect(await deviceMediaPicker.requestPermission(source)).toBe(expected);
});

it("limits the library selection to maxCount", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  await deviceMediaPicker.pickMedia("library", 3);

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

it.each([
  ["camera", "images"],
  ["videoCamera", "videos"],
] as const)("opens %s with %s as the only media type", async (source, expectedType) => {
  picker.launchCameraAsync.mockResolvedValue(CANCELLED);

  await deviceMediaPicker.pickMedia(source, 1);

  expect(picker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: [expectedType] }),
  );
});

it.each([
  ["library", "launchImageLibraryAsync"],
  ["videoCamera", "launchCameraAsync"],
] as const)("exports a video from %s as H.264", async (source, launcherName) => {
  picker[launcherName].mockResolvedValue(CANCELLED);

  await deviceMediaPicker.pickMedia(source, 1);

  expect(picker[launcherName]).toHaveBeenCalledWith(
    expect.objectContaining({ videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540 }),
  );
});

it("returns no file when the user cancels", async () => {
  picker.launchCameraAsync.mockResolvedValue(CANCELLED);

  expect(await deviceMediaPicker.pickMedia("camera", 1)).toEqual({ files: [], unreadableCount: 0 });
});

it("converts a photo to JPEG", async () => {
  const { files } = await pickFromLibrary({ ...PHOTO_ASSET, mimeType: "image/heic" });

  expect(files).toEqual([CONVERTED_PHOTO]);
});

it("reads a video's size from the file instead of the asset", async () => {
  const { files } = await pickFromLibrary({ ...VIDEO_ASSET, fileSize: 1 });

  expect(files).toEqual([VIDEO]);
});

it("leaves no copy of a picked file after deleteAllFiles", async () => {
  await pickFromLibrary(PHOTO_ASSET, VIDEO_ASSET);

  deviceUserFileStore.deleteAllFiles();

  expect([...fileSizeByUri.keys()]).toEqual([]);
});

it("refuses an asset without a type and keeps its file", async () => {
  const result = await pickFromLibrary({ ...VIDEO_ASSET, type: null });

  expect(result).toEqual({ files: [], unreadableCount: 1 });
  expect(fileSizeByUri.has(VIDEO_ASSET.uri)).toBe(true);
});

it("counts undecodable and empty files, and returns the others", async () => {
  const emptyAsset = { ...VIDEO_ASSET, uri: "file:///cache/empty.mov" };
  fileSizeByUri.set(emptyAsset.uri, 0);
  jest.mocked(convertPhoto).mockRejectedValueOnce(new Error("Cannot decode the image"));

  const result = await pickFromLibrary(PHOTO_ASSET, emptyAsset, VIDEO_ASSET);

  expect(result).toEqual({ files: [VIDEO], unreadableCount: 2 });
});
