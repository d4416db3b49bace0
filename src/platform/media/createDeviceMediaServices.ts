import type { MediaServices } from "@/shared/services/media";

import { deviceFileUploader } from "./deviceFileUploader";
import { deviceMediaPicker } from "./deviceMediaPicker";

export function createDeviceMediaServices(): MediaServices {
  return {
    mediaPicker: deviceMediaPicker,
    fileUploader: deviceFileUploader,
    // The native players send the Authorization header themselves and stream by range.
    videoSourceResolver: { resolveSource: async (video) => video },
  };
}
