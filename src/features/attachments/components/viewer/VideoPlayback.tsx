import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";

import type { RemoteFile } from "@/shared/services/media";
import { useServices } from "@/shared/services/useServices";
import { colors } from "@/shared/theme";

import { PageSpinner } from "./PageSpinner";
import { useAttachmentFile } from "../../api/useAttachmentFile";

interface VideoPlaybackProps {
  attachmentId: string;
  onError: () => void;
}

/** Plays a video once it is ready, with the system's controls. Unmounting releases the player. */
export function VideoPlayback({ attachmentId, onError }: VideoPlaybackProps): ReactElement {
  const { videoSourceResolver } = useServices();
  const file = useAttachmentFile(attachmentId, "content");
  const [source, setSource] = useState<RemoteFile | null>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const player = useVideoPlayer(source);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    videoSourceResolver.resolveSource(file).then(setSource, () => reportError());
  }, [videoSourceResolver, file]);

  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError();
    // The status is "readyToPlay" again after each seek, which must not undo a pause.
    if (status === "readyToPlay" && !hasStarted) {
      setHasStarted(true);
      player.play();
    }
  });

  return (
    <>
      {source && (
        <VideoView
          player={player}
          // Android's default SurfaceView ignores opacity.
          surfaceType="textureView"
          style={[styles.video, !hasStarted && styles.hidden]}
        />
      )}
      {!hasStarted && <PageSpinner onTimeout={onError} />}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: "100%", height: "100%", backgroundColor: colors.inverseSurface },
  hidden: { opacity: 0 },
});
