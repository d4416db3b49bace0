import { noop, type QueryClient } from "@tanstack/react-query";

import { buildJob, buildPage } from "@test/factories";

import { ApiError } from "./ApiError";
import { cacheJob, listQueryJobs, updateCachedJob } from "./jobCache";
import { createQueryClient } from "./queryClient";
import { type AppQueryKey, queryKeys } from "./queryKeys";
import type { JobRead } from "./schema.generated";

const listedJob = buildJob({ amount: "100.00", acceptance: "pending", version: 1 });
const acceptedJob: JobRead = { ...listedJob, amount: "750.00", acceptance: "accepted", version: 3 };
const FEED_KEY = queryKeys.jobs({ projectId: listedJob.projectId });
const JOB_KEY = queryKeys.job(listedJob.id);

let queryClient: QueryClient;

function receiveList(queryKey: AppQueryKey, jobs: JobRead[]) {
  const list = { pages: [buildPage(jobs)], pageParams: [undefined] };
  return queryClient.fetchQuery({ queryKey, queryFn: () => list, staleTime: 0 });
}

beforeEach(async () => {
  queryClient = createQueryClient({ onUnexpectedError: noop });
  await receiveList(FEED_KEY, [listedJob]);
});

it("replaces the listed copy of a job with the result of a write", () => {
  cacheJob(queryClient, acceptedJob);

  expect(listQueryJobs(queryClient, FEED_KEY)).toEqual([acceptedJob]);
});

it("replaces the copy in one list with a newer one from another list", async () => {
  await receiveList(queryKeys.jobs({ role: "customer" }), [acceptedJob]);

  expect(listQueryJobs(queryClient, FEED_KEY)).toEqual([acceptedJob]);
});

it("keeps the newer version when a late response holds an older one", async () => {
  cacheJob(queryClient, acceptedJob);

  await receiveList(FEED_KEY, [listedJob]);

  expect(listQueryJobs(queryClient, FEED_KEY)).toEqual([acceptedJob]);
  expect(listQueryJobs(queryClient, JOB_KEY)).toEqual([acceptedJob]);
});

it("takes a new like count from a response with the same version", () => {
  cacheJob(queryClient, { ...listedJob, likeCount: 4 });

  expect(listQueryJobs(queryClient, FEED_KEY)).toMatchObject([{ likeCount: 4 }]);
});

it("removes an answered job from the list of unanswered jobs", async () => {
  const unansweredKey = queryKeys.jobs({ acceptance: "pending" });
  await receiveList(unansweredKey, [listedJob]);

  cacheJob(queryClient, acceptedJob);

  expect(listQueryJobs(queryClient, unansweredKey)).toEqual([]);
});

it("keeps a list's age and invalidation when one of its jobs is liked", () => {
  const listState = { dataUpdatedAt: 1000, isInvalidated: true };
  queryClient.getQueryCache().find({ queryKey: FEED_KEY })?.setState(listState);

  updateCachedJob(queryClient, listedJob.id, () => ({ likedByMe: true }));

  expect(queryClient.getQueryState(FEED_KEY)).toMatchObject(listState);
});

it("removes a deleted job from the lists", async () => {
  const error = new ApiError("not_found", "The job does not exist");

  await queryClient.prefetchQuery({ queryKey: JOB_KEY, queryFn: () => Promise.reject(error) });

  expect(listQueryJobs(queryClient, FEED_KEY)).toEqual([]);
});
