import type { MediaServices, UserFileStore } from "@/shared/services/media";

import { browserFileUploader } from "./browserFileUploader";
import { browserMediaPicker } from "./browserMediaPicker";
import { emulateVideoAuthorization } from "./emulateVideoAuthorization";

// A picked file is an object URL, which the browser releases when the page closes.
const objectUrlFileStore: UserFileStore = {
  hasFile: () => true,
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  deleteAllFiles: () => undefined,
};

export function createPreviewMediaServices(): MediaServices {
  emulateVideoAuthorization();
  return {
    mediaPicker: browserMediaPicker,
    fileUploader: browserFileUploader,
    userFileStore: objectUrlFileStore,
  };
}
