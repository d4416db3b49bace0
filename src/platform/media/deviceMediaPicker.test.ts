import * as ImagePicker from "expo-image-picker";

import { convertPhoto } from "./convertPhoto";
import { deviceMediaPicker } from "./deviceMediaPicker";

const mockFilesByUri: Record<string, { type: string | null; size: number }> = {
  "file:///photo.heic": { type: "image/heic", size: 3_000_000 },
  "file:///photo.unknown": { type: null, size: 3_000_000 },
  "file:///converted.jpg": { type: "image/jpeg", size: 800_000 },
  "file:///video.mov": { type: "video/quicktime", size: 9_000_000 },
  "file:///empty.mov": { type: "video/quicktime", size: 0 },
};

jest.mock("expo-file-system", () => ({
  File: jest.fn((uri: string) => ({ uri, ...mockFilesByUri[uri] })),
}));
jest.mock("expo-image-picker");
jest.mock("./convertPhoto", () => ({ convertPhoto: jest.fn(async () => "file:///converted.jpg") }));

const picker = jest.mocked(ImagePicker);
const CONVERTED_PHOTO = { uri: "file:///converted.jpg", mime: "image/jpeg", sizeBytes: 800_000 };
const VIDEO = { uri: "file:///video.mov", mime: "video/quicktime", sizeBytes: 9_000_000 };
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

it("opens the video camera with videos as the only media type", async () => {
  picker.launchCameraAsync.mockResolvedValue(CANCELLED);

  await deviceMediaPicker.pickMedia("videoCamera", 1);

  expect(picker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ["videos"] }),
  );
});

it("returns no file when the user cancels", async () => {
  picker.launchCameraAsync.mockResolvedValue(CANCELLED);

  expect(await deviceMediaPicker.pickMedia("camera", 1)).toEqual({ files: [], unreadableCount: 0 });
});

it.each(["file:///photo.heic", "file:///photo.unknown"])("converts %s to JPEG", async (uri) => {
  const { files } = await pickFromLibrary({ uri, type: "image", mimeType: "image/heic" });

  expect(files).toEqual([CONVERTED_PHOTO]);
});

it("reads a video's size from the file instead of the asset", async () => {
  const { files } = await pickFromLibrary({ uri: VIDEO.uri, type: "video", fileSize: 1 });

  expect(files).toEqual([VIDEO]);
});

it("recognizes a video whose asset has no type", async () => {
  const { files } = await pickFromLibrary({ uri: VIDEO.uri, type: null });

  expect(files).toEqual([VIDEO]);
});

it("counts undecodable and empty files, and returns the others", async () => {
  jest.mocked(convertPhoto).mockRejectedValueOnce(new Error("Cannot decode the image"));

  const result = await pickFromLibrary(
    { uri: "file:///photo.heic", type: "image" },
    { uri: "file:///empty.mov", type: "video" },
    { uri: VIDEO.uri, type: "video" },
  );

  expect(result).toEqual({ files: [VIDEO], unreadableCount: 2 });
});
