import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/shared/theme";

import { PageSpinner } from "./PageSpinner";
import { useAttachmentFile } from "../../api/useAttachmentFile";

interface VideoPlaybackProps {
  attachmentId: string;
  onError: () => void;
}

/** Plays a video once it is ready, with the system's controls. Unmounting releases the player. */
export function VideoPlayback({ attachmentId, onError }: VideoPlaybackProps): ReactElement {
  const player = useVideoPlayer(useAttachmentFile(attachmentId, "content"));
  const [hasStarted, setHasStarted] = useState(false);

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
      <VideoView
        player={player}
        // Android's default SurfaceView ignores opacity.
        surfaceType="textureView"
        style={[styles.video, !hasStarted && styles.hidden]}
      />
      {!hasStarted && <PageSpinner onTimeout={onError} />}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: "100%", height: "100%", backgroundColor: colors.inverseSurface },
  hidden: { opacity: 0 },
});
