import type { MediaSource } from "@/shared/services/media";
import type { IconName } from "@/shared/ui";

export const MEDIA_SOURCES: readonly { source: MediaSource; icon: IconName }[] = [
  { source: "camera", icon: "photo-camera" },
  { source: "videoCamera", icon: "videocam" },
  { source: "library", icon: "photo-library" },
];
