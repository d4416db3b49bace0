import { screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import { sendComment, serveJobWithComments } from "@test/comments";
import { buildComment, buildJob, PROVIDER } from "@test/factories";
import { pressButton } from "@test/interactions";
import { renderApp, restartApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

const BODY = "Monday at 9 works for me.";
const job = buildJob();
const path = `/jobs/${job.id}`;

async function queueCommentOffline() {
  const services = await renderApp({ path });
  await screen.findByText(job.title);
  await setOnline(services, false);
  await sendComment(BODY);
  return services;
}

function waitUntilSent() {
  return screen.findByRole("button", { name: "Delete comment" });
}

it("shows a comment as pending while offline", async () => {
  serveJobWithComments(job);

  await queueCommentOffline();

  expect(screen.getByText(BODY)).toBeOnTheScreen();
  expect(screen.getByText("Pending")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "1 comment" })).toBeOnTheScreen();
});

it("sends a pending comment after a reconnect", async () => {
  const storedComments = serveJobWithComments(job);
  const services = await queueCommentOffline();

  await setOnline(services, true);

  await waitUntilSent();
  expect(storedComments).toMatchObject([{ body: BODY }]);
  expect(screen.queryByText("Pending")).not.toBeOnTheScreen();
});

it("sends a pending comment once after a restart", async () => {
  const storedComments = serveJobWithComments(job);
  const services = await queueCommentOffline();
  await restartApp(services, path);

  await setOnline(services, true);

  await waitUntilSent();
  expect(storedComments).toMatchObject([{ body: BODY }]);
});

it("resends a comment with the same id after a lost response", async () => {
  const storedComments = serveJobWithComments(job);
  let firstAttemptId: string | undefined;
  server.use(
    http.post(
      "/jobs/{job_id}/comments",
      async ({ request, response }) => {
        firstAttemptId = (await request.json()).id;
        return response.untyped(HttpResponse.error());
      },
      { once: true },
    ),
  );
  await renderApp({ path });

  await sendComment(BODY);

  await waitUntilSent();
  expect(storedComments).toMatchObject([{ id: firstAttemptId, body: BODY }]);
});

it("shows a comment once when it is both stored and still queued", async () => {
  const storedComments = serveJobWithComments(job);
  server.use(
    http.post("/jobs/{job_id}/comments", async ({ request, response }) => {
      storedComments[0] = buildComment({ ...(await request.json()), author: PROVIDER });
      return response.untyped(HttpResponse.error());
    }),
  );
  const services = await renderApp({ path });
  await sendComment(BODY);
  await waitFor(() => expect(storedComments).toHaveLength(1));

  await restartApp(services, path);

  await waitUntilSent();
  expect(screen.getAllByText(BODY)).toHaveLength(1);
});

it("keeps a sent comment visible when the refetch after it fails", async () => {
  serveJobWithComments(job, [buildComment({ body: "Could you come on Monday?" })]);
  await renderApp({ path });
  await screen.findByText("Could you come on Monday?");
  server.use(http.get("/jobs/{job_id}", () => buildErrorResponse(500, "internal_error")));

  await sendComment(BODY);

  await screen.findByText("Something went wrong on our side.");
  expect(screen.getByText(BODY)).toBeOnTheScreen();
  expect(screen.queryByText("Pending")).not.toBeOnTheScreen();
});

it("sends a comment that met an expired token after the same user signs in again", async () => {
  const storedComments = serveJobWithComments(job);
  server.use(
    http.post("/jobs/{job_id}/comments", () => buildErrorResponse(401, "unauthenticated"), {
      once: true,
    }),
  );
  await renderApp({ path });
  await sendComment(BODY);
  await screen.findByRole("button", { name: "Send me a code" });
  await screen.unmountAsync();

  await renderApp({ path });

  await waitUntilSent();
  expect(storedComments).toMatchObject([{ body: BODY }]);
});

it("never posts a pending comment that is discarded offline", async () => {
  const storedComments = serveJobWithComments(job);
  server.use(http.delete("/comments/{comment_id}", () => buildErrorResponse(404, "not_found")));
  const services = await queueCommentOffline();
  await pressButton("Discard pending comment");
  await pressButton("Discard comment");
  await sendComment("Tuesday is better.");

  await setOnline(services, true);

  await waitUntilSent();
  expect(storedComments).toMatchObject([{ body: "Tuesday is better." }]);
  expect(screen.queryByText(BODY)).not.toBeOnTheScreen();
});

it("sends a refused comment again on Retry", async () => {
  const storedComments = serveJobWithComments(job);
  server.use(
    http.post("/jobs/{job_id}/comments", () => buildErrorResponse(422, "validation_failed"), {
      once: true,
    }),
  );
  await renderApp({ path });
  await sendComment(BODY);

  await pressButton("Retry");

  await waitUntilSent();
  expect(storedComments).toMatchObject([{ body: BODY }]);
  expect(screen.queryByText("Not sent")).not.toBeOnTheScreen();
});
