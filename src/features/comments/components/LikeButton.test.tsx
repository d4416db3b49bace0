import { screen, waitFor } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { delay } from "msw";

import type { JobRead } from "@/shared/api/schema.generated";
import { serveJobWithComments } from "@test/comments";
import { buildJob } from "@test/factories";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

jest.mock("expo-haptics");

async function renderJob(fields: Partial<JobRead>) {
  const job = buildJob(fields);
  serveJobWithComments(job);
  await renderApp({ path: `/jobs/${job.id}` });
  await screen.findByText(job.title);
}

function mockPendingLikeResponse() {
  server.use(http.put("/jobs/{job_id}/like", () => delay("infinite")));
}

it("shows a like before the server answers", async () => {
  mockPendingLikeResponse();
  await renderJob({ likeCount: 1 });

  await pressButton("Like, 1 like");

  expect(screen.getByRole("button", { name: "Unlike, 2 likes" })).toBeOnTheScreen();
});

it("shows an unlike before the server answers", async () => {
  server.use(http.delete("/jobs/{job_id}/like", () => delay("infinite")));
  await renderJob({ likeCount: 1, likedByMe: true });

  await pressButton("Unlike, 1 like");

  expect(screen.getByRole("button", { name: "Like, 0 likes" })).toBeOnTheScreen();
});

it("gives haptic feedback on a like", async () => {
  mockPendingLikeResponse();
  await renderJob({ likeCount: 1 });

  await pressButton("Like, 1 like");

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

it("sends an unlike for a liked job", async () => {
  let unlikeCount = 0;
  server.use(
    http.delete("/jobs/{job_id}/like", ({ response }) => {
      unlikeCount += 1;
      return response(204).empty();
    }),
  );
  await renderJob({ likeCount: 1, likedByMe: true });

  await pressButton("Unlike, 1 like");

  await waitFor(() => expect(unlikeCount).toBe(1));
});

it("keeps a sent like visible when the refetch after it fails", async () => {
  await renderJob({ likeCount: 1 });
  server.use(
    http.put("/jobs/{job_id}/like", ({ response }) => response(204).empty()),
    http.get("/jobs/{job_id}", () => buildErrorResponse(503, "database_unavailable")),
  );

  await pressButton("Like, 1 like");

  await screen.findByText("Something went wrong on our side.");
  expect(screen.getByRole("button", { name: "Unlike, 2 likes" })).toBeOnTheScreen();
});

it("reverts a like that the server refuses", async () => {
  server.use(http.put("/jobs/{job_id}/like", () => buildErrorResponse(403, "forbidden")));
  await renderJob({ likeCount: 1 });

  await pressButton("Like, 1 like");

  expect(await screen.findByRole("button", { name: "Like, 1 like" })).toBeOnTheScreen();
  expect(screen.getByText("Like not sent. See why on Home.")).toBeOnTheScreen();
});
