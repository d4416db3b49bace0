import type { MediaServices } from "@/shared/services/media";

import { browserFileUploader } from "./browserFileUploader";
import { browserMediaPicker } from "./browserMediaPicker";
import { browserUserFileStore } from "./browserUserFileStore";
import { emulateVideoAuthorization } from "./emulateVideoAuthorization";

export function createPreviewMediaServices(): MediaServices {
  emulateVideoAuthorization();
  return {
    mediaPicker: browserMediaPicker,
    fileUploader: browserFileUploader,
    userFileStore: browserUserFileStore,
  };
}
