import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { sendComment, serveJobWithComments } from "@test/comments";
import { buildJob } from "@test/factories";
import { pressButton } from "@test/interactions";
import { renderApp, restartApp } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

jest.mock("expo-clipboard");

const BODY = "Monday at 9 works for me.";
const job = buildJob();

async function renderJob() {
  const storedComments = serveJobWithComments(job);
  const services = await renderApp({ path: `/jobs/${job.id}` });
  await screen.findByText(job.title);
  return { services, storedComments };
}

async function sendCommentToDeletedJob() {
  const { services } = await renderJob();
  server.use(
    http.get("/jobs/{job_id}", () => buildErrorResponse(404, "not_found")),
    http.post("/jobs/{job_id}/comments", () => buildErrorResponse(404, "not_found")),
  );
  await sendComment(BODY);
  await screen.findByRole("button", { name: "Back to Home" });
  return services;
}

it("shows the text of a comment whose job was deleted", async () => {
  await sendCommentToDeletedJob();

  expect(screen.getByText(`“${BODY}”`)).toBeOnTheScreen();
  expect(screen.getByText("Not sent")).toBeOnTheScreen();
});

it("shows a failed comment on Home after a restart", async () => {
  const services = await sendCommentToDeletedJob();

  await restartApp(services, "/");

  expect(await screen.findByText(`“${BODY}”`)).toBeOnTheScreen();
  expect(screen.getByText(job.title)).toBeOnTheScreen();
  expect(screen.getByText("This job was deleted.")).toBeOnTheScreen();
});

it("copies the text of a failed comment", async () => {
  await sendCommentToDeletedJob();

  await pressButton("Copy");

  await screen.findByText("Text copied");
  expect(setStringAsync).toHaveBeenCalledWith(BODY);
});

it("discards a failed comment after a confirmation", async () => {
  await sendCommentToDeletedJob();
  await pressButton("Discard");

  await pressButton("Discard comment");

  expect(screen.queryByText(`“${BODY}”`)).not.toBeOnTheScreen();
});

it("sends a refused comment again on Retry", async () => {
  const { storedComments } = await renderJob();
  server.use(
    http.post("/jobs/{job_id}/comments", () => buildErrorResponse(422, "validation_failed"), {
      once: true,
    }),
  );
  await sendComment(BODY);

  await pressButton("Retry");

  await screen.findByRole("button", { name: "Delete comment" });
  expect(storedComments).toMatchObject([{ body: BODY }]);
  expect(screen.queryByText("Not sent")).not.toBeOnTheScreen();
});
