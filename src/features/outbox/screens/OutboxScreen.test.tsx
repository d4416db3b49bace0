import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { HttpResponse } from "msw";

import type { ApiErrorCode } from "@/shared/api/ApiError";
import { enqueueComment, enqueueCompletion, enqueueUploads } from "@/shared/offline/queueActions";
import { updateQueue } from "@/shared/offline/queueStore";
import { buildPickedMedia, serveJobAttachments } from "@test/attachments";
import { buildJob, buildProject } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { renderApp, restartApp } from "@test/renderApp";
import { http, server } from "@test/server";

jest.mock("expo-clipboard");

const OUTBOX_PATH = "/not-sent";
const BODY = "Monday at 9 works for me.";
const project = buildProject();
const job = buildJob({ title: "Cellar sockets" });
const photo = buildPickedMedia();

function renderRefusedItems(errorCode: ApiErrorCode) {
  updateQueue((items) => items.map((item) => ({ ...item, errorCode })));
  return renderApp({ path: OUTBOX_PATH });
}

it("opens from the line on Home that counts the changes", async () => {
  enqueueCompletion(job, new Date().toISOString());
  enqueueUploads(job, [photo]);
  await renderApp({ isOnline: false });

  await pressButton("Offline · 2 changes not sent");

  expect(await screen.findByText("Sent when you are back online")).toBeOnTheScreen();
  expect(screen.getByText("Mark as done")).toBeOnTheScreen();
  expect(screen.getByText("Photo")).toBeOnTheScreen();
});

it("says on Home that there is a network but no server", async () => {
  server.use(
    http.get("/projects", ({ response }) => response.untyped(HttpResponse.error())),
    http.post("/jobs/{job_id}/comments", ({ response }) => response.untyped(HttpResponse.error())),
  );
  enqueueComment(job, BODY);

  await renderApp();

  expect(await screen.findByText("Can’t reach the server · 1 change not sent")).toBeOnTheScreen();
});

it("opens a draft after a restart", async () => {
  mockProjects(project);
  const services = await renderApp({ path: `/projects/${project.id}/job-editor` });
  await fillField("Title", "Boiler room light");
  await restartApp(services);
  await pressButton("1 draft not sent");

  await pressButton(/Boiler room light/);

  expect(await screen.findByDisplayValue("Boiler room light")).toBeOnTheScreen();
});

it("says that everything is sent once the last item is discarded", async () => {
  enqueueCompletion(job, new Date().toISOString());
  await renderApp({ path: OUTBOX_PATH, isOnline: false });

  await pressButton("Discard: Mark as done, Cellar sockets");

  expect(screen.getByText("Everything is sent")).toBeOnTheScreen();
});

it("shows a refused comment with its job and the reason", async () => {
  enqueueComment(job, BODY);

  await renderRefusedItems("not_found");

  expect(await screen.findByText(`“${BODY}”`)).toBeOnTheScreen();
  expect(screen.getByText("Cellar sockets")).toBeOnTheScreen();
  expect(screen.getByText("This job was deleted.")).toBeOnTheScreen();
});

it("copies the text of a refused comment", async () => {
  enqueueComment(job, BODY);
  await renderRefusedItems("not_found");

  await pressButton("Copy");

  await screen.findByText("Text copied");
  expect(setStringAsync).toHaveBeenCalledWith(BODY);
});

it("hands a copy of a refused photo to the share sheet", async () => {
  enqueueUploads(job, [photo]);
  const { fileSharer, userFileStore } = await renderRefusedItems("not_found");

  await pressButton("Save a copy");

  const content = await userFileStore.readFile(photo.fileName);
  const expectedFile = { fileName: photo.fileName, mimeType: "image/jpeg", content };
  await waitFor(() => expect(fileSharer.shareFile).toHaveBeenCalledWith(expectedFile));
});

it("discards a refused photo after a confirmation", async () => {
  enqueueUploads(job, [photo]);
  serveJobAttachments(job);
  await renderRefusedItems("not_found");
  await pressButton("Discard");

  await pressButton("Discard photo");

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

it("sends a refused photo on Retry", async () => {
  enqueueUploads(job, [photo]);
  const calls = serveJobAttachments(job);
  await renderRefusedItems("attachment_limit_reached");

  await pressButton("Retry");

  await screen.findByText("Everything is sent");
  expect(calls.createdIds).toHaveLength(1);
});
