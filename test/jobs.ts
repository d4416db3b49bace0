import { fireEventAsync, screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { JobEventRead, JobRead } from "@/shared/api/schema.generated";

import { buildJob, buildPage, buildUser, CUSTOMER, PROVIDER } from "./factories";
import type { FakeServices } from "./fakes/createFakeServices";
import { fireProjectChange, renderRegisteredApp } from "./notifications";
import { http, server } from "./server";

// The height that the FlashList mock gives every item.
const ITEM_HEIGHT = 100;

/** A job that the call stores and returns, or the response that refuses the call. */
type WriteResult = JobRead | Response;

/** Builds a job as a customer who can answer it sees it. */
export function buildCustomerJob(overrides: Partial<JobRead> = {}): JobRead {
  return buildJob({ role: "customer", canApprove: true, isAwaitingAnswer: true, ...overrides });
}

export function mockJob(job: JobRead) {
  server.use(http.get("/jobs/{job_id}", ({ response }) => response(200).json(job)));
}

/** Serves `jobs` as every list's only page, and returns the query parameters of each request. */
export function mockJobList(jobs: JobRead[]) {
  const queries: Record<string, string>[] = [];
  server.use(
    http.get("/jobs", ({ request, response }) => {
      queries.push(Object.fromEntries(new URL(request.url).searchParams));
      return response(200).json(buildPage(jobs));
    }),
  );
  return queries;
}

/** Answers successive job writes with `results`, and returns the requests as they arrive. */
export function mockJobWrites(...results: WriteResult[]) {
  const requests: { path: string; body: Record<string, unknown> }[] = [];

  async function resolveWrite(request: Request) {
    const result = results[requests.length];
    requests.push({ path: new URL(request.url).pathname, body: await request.json() });
    if (!result) throw new Error(`Write number ${requests.length} has no result`);
    if (result instanceof Response) return result;
    mockJob(result);
    return HttpResponse.json(result);
  }

  const postPaths = [
    "/projects/{project_id}/jobs",
    "/jobs/{job_id}/complete",
    "/jobs/{job_id}/reopen",
    "/jobs/{job_id}/accept",
    "/jobs/{job_id}/reject",
  ] as const;
  server.use(
    http.patch("/jobs/{job_id}", async ({ request, response }) =>
      response.untyped(await resolveWrite(request)),
    ),
    ...postPaths.map((path) =>
      http.post(path, async ({ request, response }) =>
        response.untyped(await resolveWrite(request)),
      ),
    ),
  );
  return requests;
}

/** Serves `events` as the history of every job. */
export function mockJobEvents(...events: JobEventRead[]) {
  server.use(http.get("/jobs/{job_id}/events", ({ response }) => response(200).json(events)));
}

/** Serves `job`, and sends the frame that announces its change. */
export async function publishJobChange(services: FakeServices, job: JobRead) {
  mockJob(job);
  await fireProjectChange(services, job.projectId, job.id);
}

/** Opens `job` as the user of its `role`. */
export async function renderJobDetail(job: JobRead) {
  mockJob(job);
  const user = buildUser(job.role === "customer" ? CUSTOMER : PROVIDER);
  const services = await renderRegisteredApp({ path: `/jobs/${job.id}`, user });
  await screen.findByRole("heading", { name: job.title });
  return services;
}

/** Selects a day in the open calendar, which draws no days without a measured layout. */
export async function selectCalendarDate(calendarDate: string) {
  const calendar = screen.UNSAFE_getByProps({ mode: "single" });
  await fireEventAsync(calendar, "change", { date: new Date(`${calendarDate}T00:00`) });
}

/**
 * Scrolls down at one row a second, on a mocked clock. FlashList mounts rows ahead in proportion to
 * the scroll velocity, which on the real clock would depend on the machine's speed.
 */
export async function scrollListToIndex(testId: string, index: number) {
  const nowSpy = jest.spyOn(Date, "now").mockReturnValue(new Date().getTime() + index * 1000);
  await fireEventAsync.scroll(screen.getByTestId(testId), {
    nativeEvent: { contentOffset: { x: 0, y: index * ITEM_HEIGHT } },
  });
  nowSpy.mockRestore();
}
