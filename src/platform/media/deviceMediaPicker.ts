import { File } from "expo-file-system";
import {
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerControllerQualityType,
  VideoExportPreset,
} from "expo-image-picker";
import { Platform } from "react-native";

import type { MediaPicker, MediaSource, PickedMedia } from "@/shared/services/media";

import { convertPhoto } from "./convertPhoto";
import { getOrCreateMediaDirectory } from "../deviceUserFileStore";

// Keeps a typical recording under 25 MB. Android ignores `videoQuality` and records in full HD.
const MAX_RECORDING_SECONDS = Platform.select({ ios: 45, android: 10 });
// An iPhone's own HDR HEVC fills 25 MB in about 15 seconds, and may not play on Android.
// Only iOS applies the preset.
const VIDEO_EXPORT_PRESET = VideoExportPreset.H264_960x540;

function launchPicker(source: MediaSource, maxCount: number): Promise<ImagePickerResult> {
  if (source === "library") {
    return launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      orderedSelection: true,
      videoExportPreset: VIDEO_EXPORT_PRESET,
    });
  }
  return launchCameraAsync({
    mediaTypes: source === "videoCamera" ? ["videos"] : ["images"],
    videoQuality: UIImagePickerControllerQualityType.VGA640x480,
    videoExportPreset: VIDEO_EXPORT_PRESET,
    videoMaxDuration: MAX_RECORDING_SECONDS,
  });
}

/** The native modules return null for an unknown extension, although `type` is typed as string. */
function getMime(file: File): string {
  return file.type ?? "application/octet-stream";
}

/** Returns the file to upload. Deletes the picker's copy of a photo, which holds its location. */
async function prepareFile({ type, uri }: ImagePickerAsset): Promise<File> {
  if (type === "video") return new File(uri);
  // Without a type, Android makes no copy: `uri` is the user's own file and must not be deleted.
  if (type !== "image") throw new Error(`Asset at uri=${uri} has unsupported type=${type}`);
  try {
    return new File(await convertPhoto(uri));
  } finally {
    new File(uri).delete();
  }
}

/** Reads the size and type from the file, as the asset's own are optional or the original's. */
async function storeAsset(asset: ImagePickerAsset): Promise<PickedMedia> {
  const file = await prepareFile(asset);
  await file.move(getOrCreateMediaDirectory());
  if (file.size === 0) throw new Error(`File at uri=${file.uri} is empty or unreadable`);
  return { fileName: file.name, mime: getMime(file), sizeBytes: file.size };
}

export const deviceMediaPicker: MediaPicker = {
  async requestPermission(source) {
    const response =
      source === "library"
        ? await requestMediaLibraryPermissionsAsync()
        : await requestCameraPermissionsAsync();
    return response.granted;
  },

  async pickMedia(source, maxCount) {
    const { assets } = await launchPicker(source, maxCount);
    const files: PickedMedia[] = [];
    let unreadableCount = 0;
    // Sequential, because a decoded 48-megapixel photo takes about 200 MB.
    for (const asset of assets ?? []) {
      try {
        files.push(await storeAsset(asset));
      } catch {
        unreadableCount += 1;
      }
    }
    return { files, unreadableCount };
  },
};
