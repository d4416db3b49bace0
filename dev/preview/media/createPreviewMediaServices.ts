import type { MediaServices, VideoSourceResolver } from "@/shared/services/media";

import { browserFileUploader } from "./browserFileUploader";
import { browserMediaPicker } from "./browserMediaPicker";

// A video element cannot send the Authorization header, so the video is downloaded first.
const browserVideoSourceResolver: VideoSourceResolver = {
  async resolveSource({ uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET ${uri} returned status=${response.status}`);
    return { uri: URL.createObjectURL(await response.blob()), headers: {} };
  },
};

export function createPreviewMediaServices(): MediaServices {
  return {
    mediaPicker: browserMediaPicker,
    fileUploader: browserFileUploader,
    videoSourceResolver: browserVideoSourceResolver,
  };
}
