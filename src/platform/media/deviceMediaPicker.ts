import { File } from "expo-file-system";
import {
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerControllerQualityType,
} from "expo-image-picker";
import { Platform } from "react-native";

import type { MediaPicker, MediaSource, PickedMedia } from "@/shared/services/media";

import { convertPhoto } from "./convertPhoto";

// Keeps a typical recording under 25 MB. Android ignores `videoQuality` and records in full HD.
const MAX_RECORDING_SECONDS = Platform.select({ ios: 45, android: 10 });

function launchPicker(source: MediaSource, maxCount: number): Promise<ImagePickerResult> {
  if (source === "library") {
    return launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      orderedSelection: true,
      // Without this, iOS fails on a video that is stored only in iCloud.
      shouldDownloadFromNetwork: true,
    });
  }
  return launchCameraAsync({
    // Android records a video only when "videos" is the only type.
    mediaTypes: source === "videoCamera" ? ["videos"] : ["images", "videos"],
    videoQuality: UIImagePickerControllerQualityType.VGA640x480,
    videoMaxDuration: MAX_RECORDING_SECONDS,
  });
}

/** The native modules return null for an unknown extension, although `type` is typed as string. */
function getMime(file: File): string {
  return file.type ?? "application/octet-stream";
}

/** Reads the size and type from the file, as the asset's own are optional or the original's. */
async function readAsset(asset: ImagePickerAsset): Promise<PickedMedia> {
  const original = new File(asset.uri);
  const isVideo = asset.type === "video" || getMime(original).startsWith("video/");
  const file = isVideo ? original : new File(await convertPhoto(asset.uri));
  if (file.size === 0) throw new Error(`File at uri=${file.uri} is empty or unreadable`);
  return { uri: file.uri, mime: getMime(file), sizeBytes: file.size };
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
        files.push(await readAsset(asset));
      } catch {
        unreadableCount += 1;
      }
    }
    return { files, unreadableCount };
  },
};
