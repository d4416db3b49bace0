import { screen } from "@testing-library/react-native";

import { serveJobWithComments } from "@test/comments";
import { buildComment, buildJob, buildPage, CUSTOMER, PROVIDER } from "@test/factories";
import { pressButton } from "@test/interactions";
import { firePushMessage } from "@test/notifications";
import { renderApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

const job = buildJob();
const path = `/jobs/${job.id}`;

function getCommentBodies() {
  return screen.getAllByText(/^Comment \d$/).map((element) => element.props.children);
}

it("lists comments oldest first", async () => {
  serveJobWithComments(job, [
    buildComment({ body: "Comment 2" }),
    buildComment({ body: "Comment 1" }),
  ]);

  await renderApp({ path });

  await screen.findByText("Comment 1");
  expect(getCommentBodies()).toEqual(["Comment 1", "Comment 2"]);
});

it("adds an earlier page to the loaded comments", async () => {
  serveJobWithComments(job);
  const firstPage = buildPage([buildComment({ body: "Comment 2" })], "earlier");
  const earlierPage = buildPage([buildComment({ body: "Comment 1" })]);
  server.use(
    http.get("/jobs/{job_id}/comments", ({ query, response }) =>
      response(200).json(query.get("cursor") === "earlier" ? earlierPage : firstPage),
    ),
  );
  await renderApp({ path });

  await pressButton("Show earlier comments");

  await screen.findByText("Comment 1");
  expect(screen.getByText("Comment 2")).toBeOnTheScreen();
  expect(screen.queryByText("Show earlier comments")).not.toBeOnTheScreen();
});

it("loads the comments on Retry after a server error", async () => {
  const comments = [buildComment({ body: "Comment 1" })];
  serveJobWithComments(job, comments);
  server.use(
    http.get("/jobs/{job_id}/comments", () => buildErrorResponse(503, "database_unavailable")),
  );
  await renderApp({ path });
  await screen.findByText("We couldn’t load the comments.");
  serveJobWithComments(job, comments);

  await pressButton("Retry");

  expect(await screen.findByText("Comment 1")).toBeOnTheScreen();
});

it("offers no deletion of another user's comment", async () => {
  serveJobWithComments(job, [buildComment({ author: CUSTOMER, body: "Comment 1" })]);

  await renderApp({ path });

  await screen.findByText("Comment 1");
  expect(screen.queryByRole("button", { name: "Delete comment" })).not.toBeOnTheScreen();
});

it("deletes the user's own comment after a confirmation", async () => {
  const comment = buildComment({ jobId: job.id, author: PROVIDER });
  const deletedIds: string[] = [];
  const storedComments = serveJobWithComments(job, [comment]);
  server.use(
    http.delete("/comments/{comment_id}", ({ params, response }) => {
      deletedIds.push(params.comment_id);
      storedComments.pop();
      return response(204).empty();
    }),
  );
  await renderApp({ path });
  await pressButton("Delete comment");

  await pressButton("Delete");

  await screen.findByText("Comment deleted");
  expect(deletedIds).toEqual([comment.id]);
  expect(screen.queryByText(comment.body)).not.toBeOnTheScreen();
});

it("needs a connection to delete a comment", async () => {
  serveJobWithComments(job, [buildComment({ author: PROVIDER })]);
  const services = await renderApp({ path });
  await pressButton("Delete comment");

  await setOnline(services, false);

  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  expect(screen.getByText("You need a connection to do this.")).toBeOnTheScreen();
});

it("says offline that comments are missing when the job counts more than are saved", async () => {
  serveJobWithComments(job);
  const services = await renderApp({ path });
  await screen.findByRole("button", { name: "0 comments" });
  server.use(
    http.get("/jobs/{job_id}", ({ response }) => response(200).json({ ...job, commentCount: 1 })),
  );
  await firePushMessage(services, { type: "ready" });
  await screen.findByRole("button", { name: "1 comment" });

  await setOnline(services, false);

  expect(screen.getByText(/^Some comments aren’t on this phone yet/)).toBeOnTheScreen();
});

it("reports another user's comment by email", async () => {
  const comment = buildComment({ author: CUSTOMER });
  serveJobWithComments(job, [comment]);
  const services = await renderApp({ path });
  await pressButton("Report comment");

  await pressButton("Write email");

  const email = new URL(services.urlOpener.openUrl.mock.lastCall[0]);
  expect(email.pathname).toBe(services.supportEmail);
  expect(email.searchParams.get("body")).toContain(comment.id);
});
