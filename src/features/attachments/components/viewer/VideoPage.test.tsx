import { act, screen, waitFor } from "@testing-library/react-native";
import { EventEmitter } from "expo";
import {
  useVideoPlayer,
  type VideoPlayer,
  type VideoPlayerEvents,
  type VideoPlayerStatus,
} from "expo-video";

import { serveJobAttachments } from "@test/attachments";
import { buildAttachment, buildJob } from "@test/factories";
import { pressButton } from "@test/interactions";
import { renderApp, SESSION_TOKEN } from "@test/renderApp";
import { API_URL } from "@test/server";

const video = buildAttachment({ mime: "video/mp4" });
const job = buildJob({ attachments: [buildAttachment(), video] });
const player = Object.assign(new EventEmitter<VideoPlayerEvents>(), {
  play: jest.fn(),
});

// The fake has only the members that the app uses.
jest.mocked(useVideoPlayer).mockReturnValue(player as unknown as VideoPlayer);

async function openViewer(tileName: string) {
  serveJobAttachments(job);
  await renderApp({ path: `/jobs/${job.id}` });
  await pressButton(tileName);
  await screen.findByRole("tab", { name: tileName });
}

function emitStatus(status: VideoPlayerStatus) {
  act(() => player.emit("statusChange", { status }));
}

it("loads a video from its content URL with the session token", async () => {
  await openViewer("Video 2 of 2");

  await waitFor(() =>
    expect(useVideoPlayer).toHaveBeenLastCalledWith({
      uri: `${API_URL}/attachments/${video.id}/content`,
      headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
    }),
  );
});

it("does not load a video on another page", async () => {
  await openViewer("Photo 1 of 2");

  expect(useVideoPlayer).not.toHaveBeenCalled();
});

it("starts playback only the first time that the video is ready", async () => {
  await openViewer("Video 2 of 2");
  emitStatus("readyToPlay");

  emitStatus("readyToPlay");

  expect(player.play).toHaveBeenCalledTimes(1);
});

it("loads a failed video again on Retry", async () => {
  await openViewer("Video 2 of 2");
  emitStatus("error");

  await pressButton("Retry");
  emitStatus("readyToPlay");

  expect(player.play).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("We couldn’t play this video")).not.toBeOnTheScreen();
});
