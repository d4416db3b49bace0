import type { CommentRead, JobRead } from "@/shared/api/schema.generated";

import { buildComment, buildPage, PROVIDER } from "./factories";
import { fillField, pressButton } from "./interactions";
import { http, server } from "./server";

/** Serves `job` and `comments`, newest first. A posted comment is added to `comments`. */
export function serveJobWithComments(job: JobRead, comments: CommentRead[] = []) {
  server.use(
    http.get("/jobs/{job_id}", ({ response }) =>
      response(200).json({ ...job, commentCount: comments.length }),
    ),
    http.get("/jobs/{job_id}/comments", ({ response }) => response(200).json(buildPage(comments))),
    http.post("/jobs/{job_id}/comments", async ({ request, response }) => {
      const comment = buildComment({ ...(await request.json()), jobId: job.id, author: PROVIDER });
      comments.unshift(comment);
      return response(201).json(comment);
    }),
  );
  return comments;
}

export async function typeComment(text: string) {
  await fillField("Write a comment", text);
}

export async function sendComment(text: string) {
  await typeComment(text);
  await pressButton("Send comment");
}
