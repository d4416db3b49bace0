import { setTimeout as waitForTimeout } from "node:timers/promises";

import { act, screen, waitFor } from "@testing-library/react-native";

import { BATCH_WINDOW_MS } from "@/shared/api/refreshScheduler";
import type { ChangeFrame, JobRead } from "@/shared/api/schema.generated";
import { createDeferred } from "@test/createDeferred";
import { buildJob, buildUser, buildNotification } from "@test/factories";
import { pressButton } from "@test/interactions";
import { firePushMessage, mockNotifications, renderRegisteredApp } from "@test/notifications";
import { renderApp } from "@test/renderApp";
import { http, server } from "@test/server";

const job = buildJob({ title: "Old title" });
const editedJob = { ...job, title: "New title", version: 2 };
const changeFrame: ChangeFrame = {
  type: "change",
  subject: "other",
  projectId: job.projectId,
  jobId: job.id,
  commentId: null,
};

/** Serves `firstResponse` once, then the edited job. */
function mockJobFetch(firstResponse: Promise<JobRead>) {
  const fetchJob = jest.fn().mockResolvedValue(editedJob).mockReturnValueOnce(firstResponse);
  server.use(
    http.get("/jobs/{job_id}", async ({ response }) => response(200).json(await fetchJob())),
  );
  return fetchJob;
}

async function openJob() {
  const fetchJob = mockJobFetch(Promise.resolve(job));
  const services = await renderRegisteredApp({ path: `/jobs/${job.id}` });
  await screen.findByText("Old title");
  fetchJob.mockClear();
  return { services, fetchJob };
}

async function waitForBatchWindows() {
  await act(() => waitForTimeout(3 * BATCH_WINDOW_MS));
}

test("a burst of change frames causes one refetch", async () => {
  const { services, fetchJob } = await openJob();

  for (let index = 0; index < 20; index += 1) services.pushGateway.fireMessage(changeFrame);

  await screen.findByText("New title");
  await waitForBatchWindows();
  expect(fetchJob).toHaveBeenCalledTimes(1);
});

test("a change frame of another job does not refetch the open one", async () => {
  const { services, fetchJob } = await openJob();

  await firePushMessage(services, { ...changeFrame, jobId: buildJob().id });

  await waitForBatchWindows();
  expect(fetchJob).not.toHaveBeenCalled();
});

test("a ready frame refetches the open screen", async () => {
  const { services } = await openJob();

  await firePushMessage(services, { type: "ready" });

  expect(await screen.findByText("New title")).toBeOnTheScreen();
});

test("a change frame during the first fetch causes a refetch after it", async () => {
  let resolveFirstResponse: (job: JobRead) => void = jest.fn();
  const fetchJob = mockJobFetch(new Promise((resolve) => (resolveFirstResponse = resolve)));
  const services = await renderRegisteredApp({ path: `/jobs/${job.id}` });
  await waitFor(() => expect(fetchJob).toHaveBeenCalled());

  await firePushMessage(services, changeFrame);
  await waitForBatchWindows();
  resolveFirstResponse(job);

  expect(await screen.findByText("New title")).toBeOnTheScreen();
});

test("reading on another phone clears the badge", async () => {
  const notification = buildNotification();
  mockNotifications([notification]);
  const services = await renderRegisteredApp();
  await screen.findByLabelText("Activity, 1");
  mockNotifications([{ ...notification, readAt: new Date().toISOString() }]);

  await firePushMessage(services, { type: "read", unreadCount: 0 });

  expect(await screen.findByLabelText("Activity")).toBeOnTheScreen();
});

test("a comment raises the badge of a user who gets no push frames", async () => {
  mockNotifications([buildNotification()]);
  const services = await renderApp({ user: buildUser({ notificationsEnabled: false }) });
  await screen.findByLabelText("Activity, 1");
  mockNotifications([buildNotification({ kind: "comment_added" }), buildNotification()]);

  await firePushMessage(services, { ...changeFrame, subject: "comment", commentId: "comment-1" });

  expect(await screen.findByLabelText("Activity, 2")).toBeOnTheScreen();
});

test("the frame of a slow write waits for that write's response", async () => {
  const { services, fetchJob } = await openJob();
  const likeCall = createDeferred();
  server.use(
    http.put("/jobs/{job_id}/like", async ({ response }) => {
      await likeCall.promise;
      return response(204).empty();
    }),
  );
  await pressButton("Like, 0 likes");
  await firePushMessage(services, { ...changeFrame, subject: "like" });
  await waitForBatchWindows();

  likeCall.resolve();

  await screen.findByText("New title");
  await waitForBatchWindows();
  expect(fetchJob).toHaveBeenCalledTimes(1);
});
