import { setTimeout as waitForTimeout } from "node:timers/promises";

import { act, screen, waitFor } from "@testing-library/react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { buildJob } from "@test/factories";
import { firePushMessage, renderRegisteredApp } from "@test/notifications";
import { http, server } from "@test/server";

import { BATCH_WINDOW_MS } from "./useLiveUpdates";

const job = buildJob({ title: "Old title" });
const editedJob = { ...job, title: "New title", version: 2 };
const changeFrame = { type: "change", projectId: job.projectId, jobId: job.id } as const;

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
