import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import type { AttachmentRead, JobRead } from "@/shared/api/schema.generated";
import { serveJobAttachments } from "@test/attachments";
import { buildAttachment, buildJob, buildUser, CUSTOMER, PROVIDER } from "@test/factories";
import { pressButton, pressElement } from "@test/interactions";
import { renderApp } from "@test/renderApp";

import { PagePlaceholder } from "./PagePlaceholder";

const job = buildJob();
const photo = buildAttachment({ jobId: job.id });
const customerPhoto = buildAttachment({
  jobId: job.id,
  uploaderId: CUSTOMER.id,
  uploader: CUSTOMER,
});

async function openJob(attachments: AttachmentRead[], role: JobRead["role"] = "provider") {
  const calls = serveJobAttachments({ ...job, role, attachments });
  const user = buildUser(role === "provider" ? PROVIDER : CUSTOMER);
  const services = await renderApp({ path: `/jobs/${job.id}`, user });
  return { calls, services };
}

it("opens at the pressed attachment", async () => {
  await openJob([photo, customerPhoto]);

  await pressButton("Photo 2 of 2");

  expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
});

it("moves to the attachment that is pressed in the thumbnail strip", async () => {
  await openJob([photo, customerPhoto]);
  await pressButton("Photo 1 of 2");

  await pressElement(await screen.findByRole("tab", { name: "Photo 2 of 2" }));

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
  const secondPhoto = buildAttachment({ jobId: job.id });
  const { calls } = await openJob([photo, secondPhoto]);
  await pressButton("Photo 2 of 2");
  await pressButton("Delete photo");

  await pressButton("Delete");

  expect(await screen.findByText("1 of 1")).toBeOnTheScreen();
  expect(calls.deletedIds).toEqual([secondPhoto.id]);
});

it("closes when the only attachment is deleted", async () => {
  await openJob([photo]);
  await pressButton("Photo 1 of 1");
  await pressButton("Delete photo");

  await pressButton("Delete");

  await screen.findByText("Photo deleted");
  await waitFor(() => expect(screen.queryByText("1 of 1")).not.toBeOnTheScreen());
});

it("offers a retry for a photo that fails to load", async () => {
  await openJob([photo]);
  await pressButton("Photo 1 of 1");
  const viewer = within(await screen.findByLabelText("Photos and videos"));

  fireEvent(viewer.getByLabelText("Photo 1 of 1"), "error", {
    nativeEvent: { error: "Connection reset" },
  });

  expect(screen.getByText("We couldn’t load this photo")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
});

it("names the author of the current attachment", async () => {
  await openJob([customerPhoto]);

  await pressButton("Photo 1 of 1");

  const viewer = within(await screen.findByLabelText("Photos and videos"));
  expect(viewer.getByText(CUSTOMER.displayName)).toBeOnTheScreen();
});

it("reports another user's photo by email", async () => {
  const { services } = await openJob([customerPhoto]);
  await pressButton("Photo 1 of 1");
  await pressButton("Report photo");

  await pressButton("Write email");

  const email = new URL(services.urlOpener.openUrl.mock.lastCall[0]);
  expect(email.pathname).toBe(services.supportEmail);
  expect(email.searchParams.get("body")).toContain(customerPhoto.id);
});

it("removes the thumbnail from behind a loaded photo", async () => {
  await openJob([photo]);
  await pressButton("Photo 1 of 1");
  const viewer = within(await screen.findByLabelText("Photos and videos"));

  fireEvent(viewer.getByLabelText("Photo 1 of 1"), "load", {
    nativeEvent: { source: { width: 1080, height: 12_000 } },
  });

  expect(viewer.UNSAFE_queryByType(PagePlaceholder)).toBeNull();
});
