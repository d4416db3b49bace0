import type { MediaServices } from "@/shared/services/media";

import { deviceFileUploader } from "./deviceFileUploader";
import { deviceMediaPicker } from "./deviceMediaPicker";
import { deviceUserFileStore } from "../deviceUserFileStore";

export function createDeviceMediaServices(): MediaServices {
  return {
    mediaPicker: deviceMediaPicker,
    fileUploader: deviceFileUploader,
    userFileStore: deviceUserFileStore,
  };
}
