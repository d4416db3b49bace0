import { screen, waitFor } from "@testing-library/react-native";

import type { JobEventRead } from "@/shared/api/schema.generated";
import { serveJobWithComments } from "@test/comments";
import { createDeferred } from "@test/createDeferred";
import {
  buildAttachment,
  buildComment,
  buildJob,
  buildNotification,
  buildPage,
  CUSTOMER,
} from "@test/factories";
import { pressButton } from "@test/interactions";
import { buildJobEvent, buildSnapshotEvent } from "@test/jobEvents";
import { mockJobEvents, renderJobDetail, scrollListToIndex } from "@test/jobs";
import { firePushMessage, mockNotifications, recordReadCalls } from "@test/notifications";
import { http, server } from "@test/server";

const MAX_MOUNTED_COMMENT_COUNT = 30;

const job = buildJob({ description: "Materials not included" });

/** Serves comments that are a second apart, and returns them newest first. */
function serveComments(commentCount: number) {
  const comments = Array.from({ length: commentCount }, (_, index) => {
    const createdAt = new Date(Date.parse(job.createdAt) + index * 1000).toISOString();
    return buildComment({ body: `Question ${index}`, createdAt });
  });
  return serveJobWithComments(job, comments.reverse());
}

describe("events", () => {
  it.each<[string | RegExp, Partial<JobEventRead>]>([
    ["Posted by you", { kind: "created" }],
    ["Rejected by Deleted user", { kind: "rejected", actor: null }],
    ["“Not needed”", { kind: "rejected", reason: "Not needed" }],
    ["€85.00 + 22% VAT", { kind: "accepted", amount: "85.00", vatRate: "22.00" }],
    ["From an email link", { kind: "accepted", answerChannel: "email_link" }],
    [/^Done 1 Jul/, { kind: "done", doneAt: "2025-07-01T10:00:00Z" }],
    ["Giulia Conti approved invoicing", { kind: "billing_approved", actor: CUSTOMER }],
    ["Invoice 2025/041 corrected by you", { kind: "invoice_corrected", invoiceNumber: "2025/041" }],
  ])("shows %s", async (expectedText, overrides) => {
    mockJobEvents(buildJobEvent(overrides));

    await renderJobDetail(job);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the text that was accepted", async () => {
    const description = "Materials included";
    mockJobEvents(buildSnapshotEvent(job, { kind: "accepted", actor: CUSTOMER, description }));
    await renderJobDetail(job);

    await pressButton(/Accepted by Giulia Conti/);

    expect(await screen.findByText(description)).toBeOnTheScreen();
  });

  it("has nothing to open for an event without text", async () => {
    mockJobEvents(buildJobEvent({ amount: "680.00" }));

    await renderJobDetail(job);

    await screen.findByText("Posted by you");
    expect(screen.queryByRole("button", { name: /Posted by you/ })).toBeNull();
  });

  it("shows what an edit changed", async () => {
    mockJobEvents(
      buildSnapshotEvent(job, { amount: "200.00" }),
      buildSnapshotEvent(job, { kind: "edited", amount: "650.00" }),
    );

    await renderJobDetail(job);

    expect(await screen.findByHintText("Old value")).toHaveTextContent("€200.00");
    expect(screen.getByHintText("New value")).toHaveTextContent("€650.00");
  });
});

it("names the author of photos", async () => {
  const attachments = [CUSTOMER, CUSTOMER].map((uploader) => buildAttachment({ uploader }));

  await renderJobDetail({ ...job, attachments });

  expect(await screen.findByText("Giulia Conti added 2 photos")).toBeOnTheScreen();
});

it("stays on screen when its last row is deleted", async () => {
  const [lastComment] = serveComments(2);
  const services = await renderJobDetail(job);
  await screen.findByText("Question 1");

  await firePushMessage(services, {
    type: "change",
    subject: "comment_deletion",
    projectId: job.projectId,
    jobId: job.id,
    commentId: lastComment?.id ?? null,
  });

  await waitFor(() => expect(screen.queryByText("Question 1")).toBeNull());
  expect(screen.getByText("Question 0")).toBeOnTheScreen();
});

it("mounts a bounded number of rows at the end of 2,000 comments", async () => {
  serveComments(2000);
  await renderJobDetail(job);
  await screen.findByText("Question 0");

  for (const index of [500, 1000, 1500, 1995]) await scrollListToIndex("timeline", index);

  expect(await screen.findByText("Question 1999")).toBeOnTheScreen();
  expect(screen.getAllByText(/^Question \d+$/).length).toBeLessThan(MAX_MOUNTED_COMMENT_COUNT);
});

describe("comment that arrives while the job is open", () => {
  const comment = buildComment({
    body: "Wait, the price will be higher",
    createdAt: "2027-01-04T12:00:00Z",
  });
  const notification = buildNotification({
    kind: "comment_added",
    projectId: job.projectId,
    jobId: job.id,
    commentId: comment.id,
  });

  async function receiveCommentAfter(commentCount: number) {
    const comments = serveComments(commentCount);
    const services = await renderJobDetail(job);
    await screen.findByText("Question 0");
    comments.unshift(comment);
    mockNotifications([notification]);
    await firePushMessage(services, { type: "push", notification });
    await firePushMessage(services, {
      type: "change",
      subject: "comment",
      projectId: job.projectId,
      jobId: job.id,
      commentId: comment.id,
    });
  }

  it("shows a cue and stays unread below the fold", async () => {
    const readCalls = recordReadCalls();

    await receiveCommentAfter(20);

    expect(await screen.findByRole("button", { name: "New comment" })).toBeOnTheScreen();
    expect(readCalls).toEqual([]);
  });

  it("is marked read once it is scrolled into view", async () => {
    const readCalls = recordReadCalls();
    await receiveCommentAfter(20);
    await screen.findByRole("button", { name: "New comment" });

    await scrollListToIndex("timeline", 15);

    await waitFor(() => expect(readCalls).not.toEqual([]));
    expect(screen.queryByRole("button", { name: "New comment" })).toBeNull();
  });

  it("is marked read without a cue when it is in view", async () => {
    const readCalls = recordReadCalls();

    await receiveCommentAfter(1);

    await waitFor(() => expect(readCalls).not.toEqual([]));
    expect(screen.queryByRole("button", { name: "New comment" })).toBeNull();
  });
});

it("marks only the other notifications read while a comment beyond Activity's first page is unseen", async () => {
  const [comment] = serveComments(20);
  const jobNotification = buildNotification({ jobId: job.id });
  const commentNotification = buildNotification({ jobId: job.id, commentId: comment?.id });
  server.use(
    http.get("/notifications", ({ query, response }) => {
      const items = query.has("jobId") ? [commentNotification, jobNotification] : [];
      return response(200).json({ ...buildPage(items), unreadCount: 2 });
    }),
  );
  const readCalls = recordReadCalls();

  await renderJobDetail(job);

  await screen.findByRole("button", { name: "New comment" });
  await waitFor(() => expect(readCalls).toEqual([{ ids: [jobNotification.id] }]));
});

it("does not count a comment as seen while the events above it are loading", async () => {
  const [comment] = serveComments(1);
  mockNotifications([
    buildNotification({ kind: "comment_added", jobId: job.id, commentId: comment?.id }),
  ]);
  server.use(http.get("/jobs/{job_id}/events", () => createDeferred().promise));

  await renderJobDetail(job);

  expect(await screen.findByRole("button", { name: "New comment" })).toBeOnTheScreen();
});
