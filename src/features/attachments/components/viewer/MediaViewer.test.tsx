import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { useVideoPlayer } from "expo-video";

import type { AttachmentRead, JobRead } from "@/shared/api/schema.generated";
import { serveJobAttachments } from "@test/attachments";
import { buildAttachment, buildJob, buildUser, CUSTOMER, PROVIDER } from "@test/factories";
import { renderApp, SESSION_TOKEN } from "@test/renderApp";
import { API_URL } from "@test/server";

const job = buildJob();
const photo = buildAttachment({ jobId: job.id });
const customerPhoto = buildAttachment({ jobId: job.id, uploaderId: CUSTOMER.id });
const video = buildAttachment({ jobId: job.id, mime: "video/mp4" });

async function openJob(attachments: AttachmentRead[], role: JobRead["role"] = "provider") {
  const calls = serveJobAttachments({ ...job, role, attachments });
  const user = buildUser(role === "provider" ? PROVIDER : CUSTOMER);
  const services = await renderApp({ path: `/jobs/${job.id}`, user });
  return { calls, services };
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

it("opens at the pressed attachment", async () => {
  await openJob([photo, customerPhoto]);

  await pressButton("Photo 2 of 2");

  expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
});

it("moves to the attachment that is pressed in the thumbnail strip", async () => {
  await openJob([photo, customerPhoto]);
  await pressButton("Photo 1 of 2");

  await userEvent.press(await screen.findByRole("tab", { name: "Photo 2 of 2" }));

  expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
});

it.each([
  { role: "provider", uploader: "customer", attachment: customerPhoto, expectedButtonCount: 1 },
  { role: "customer", uploader: "customer", attachment: customerPhoto, expectedButtonCount: 1 },
  { role: "customer", uploader: "provider", attachment: photo, expectedButtonCount: 0 },
] as const)(
  "shows the $role $expectedButtonCount delete buttons on the $uploader's photo",
  async ({ role, attachment, expectedButtonCount }) => {
    await openJob([attachment], role);

    await pressButton("Photo 1 of 1");

    await screen.findByText("1 of 1");
    expect(screen.queryAllByRole("button", { name: "Delete photo" })).toHaveLength(
      expectedButtonCount,
    );
  },
);

it("shows the remaining attachment after a deletion", async () => {
  const { calls } = await openJob([photo, customerPhoto]);
  await pressButton("Photo 2 of 2");
  await pressButton("Delete photo");

  await pressButton("Delete");

  expect(await screen.findByText("1 of 1")).toBeOnTheScreen();
  expect(calls.deletedIds).toEqual([customerPhoto.id]);
});

it("closes when the only attachment is deleted", async () => {
  await openJob([photo]);
  await pressButton("Photo 1 of 1");
  await pressButton("Delete photo");

  await pressButton("Delete");

  await screen.findByText("Photo deleted");
  await waitFor(() => expect(screen.queryByText("1 of 1")).not.toBeOnTheScreen());
});

it("plays a video from its content URL with the session token", async () => {
  await openJob([video]);

  await pressButton("Video 1 of 1");

  await waitFor(() =>
    expect(useVideoPlayer).toHaveBeenLastCalledWith({
      uri: `${API_URL}/attachments/${video.id}/content`,
      headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
    }),
  );
});

it("creates no player for a video on another page", async () => {
  await openJob([photo, video]);

  await pressButton("Photo 1 of 2");

  await screen.findByText("1 of 2");
  expect(useVideoPlayer).not.toHaveBeenCalled();
});

it("loads a failed video again on Retry", async () => {
  const { services } = await openJob([video]);
  services.videoSourceResolver.resolveSource.mockRejectedValueOnce(new Error("Connection reset"));
  await pressButton("Video 1 of 1");
  await screen.findByText("We couldn’t play this video");

  await pressButton("Retry");

  expect(services.videoSourceResolver.resolveSource).toHaveBeenCalledTimes(2);
  expect(screen.queryByText("We couldn’t play this video")).not.toBeOnTheScreen();
});
