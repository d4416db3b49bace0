import type { MediaPicker, MediaSource } from "@/shared/services/media";

import { storeBrowserFile } from "./browserUserFileStore";

/** Set this localStorage entry to any value to simulate a denied permission. */
export const MEDIA_PERMISSION_DENIED_KEY = "benestare.dev.mediaPermissionDenied";

const ACCEPTED_TYPES: Record<MediaSource, string> = {
  camera: "image/*",
  videoCamera: "video/*",
  library: "image/*,video/*",
};

function openFileChooser(source: MediaSource): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = ACCEPTED_TYPES[source];
    input.multiple = source === "library";
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

export const browserMediaPicker: MediaPicker = {
  async requestPermission() {
    return localStorage.getItem(MEDIA_PERMISSION_DENIED_KEY) === null;
  },

  async pickMedia(source) {
    const selectedFiles = await openFileChooser(source);
    const files = await Promise.all(
      selectedFiles.map(async (file) => ({
        fileName: await storeBrowserFile(file),
        mime: file.type,
        sizeBytes: file.size,
      })),
    );
    return { files, unreadableCount: 0 };
  },
};
