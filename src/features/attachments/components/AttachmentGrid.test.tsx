import { screen } from "@testing-library/react-native";

import { buildAttachments, serveJobAttachments } from "@test/attachments";
import { buildJob } from "@test/factories";
import { renderApp } from "@test/renderApp";

const TILE_NAME = /^Photo \d+ of \d+$/;

function serveJob(attachmentCount: number) {
  const job = buildJob({ attachments: buildAttachments(attachmentCount) });
  serveJobAttachments(job);
  return job;
}

it.each([1, 2, 3])("shows a tile for each of %d attachments in the feed", async (count) => {
  await renderApp({ path: `/projects/${serveJob(count).projectId}` });

  expect(await screen.findAllByRole("button", { name: TILE_NAME })).toHaveLength(count);
  expect(screen.queryByText(/^\+\d/)).not.toBeOnTheScreen();
});

it("shows three of ten attachments in the feed, and counts the rest", async () => {
  await renderApp({ path: `/projects/${serveJob(10).projectId}` });

  expect(await screen.findAllByRole("button", { name: TILE_NAME })).toHaveLength(3);
  expect(screen.getByText("+7")).toBeOnTheScreen();
});

it("shows five of ten attachments in the job detail, and counts the rest", async () => {
  await renderApp({ path: `/jobs/${serveJob(10).id}` });

  expect(await screen.findAllByRole("button", { name: TILE_NAME })).toHaveLength(5);
  expect(screen.getByText("+5")).toBeOnTheScreen();
});
