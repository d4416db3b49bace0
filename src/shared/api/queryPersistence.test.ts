import { noop, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { queryKeys } from "./queryKeys";
import { createPersistOptions, MAX_CACHE_LENGTH } from "./queryPersistence";

const JOB_KEY = queryKeys.job("job-1");

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = new QueryClient();
  queryClient.setQueryData(JOB_KEY, "cached job");
});

function saveCache(signal = new AbortController().signal) {
  return persistQueryClientSave({ queryClient, ...createPersistOptions("user-1", signal) });
}

async function restoreCache(userId = "user-1") {
  const restoredClient = new QueryClient();
  const options = createPersistOptions(userId, new AbortController().signal);
  await persistQueryClientRestore({ queryClient: restoredClient, ...options });
  return restoredClient;
}

it("restores the last good data of a query whose refetch failed", async () => {
  const queryFn = () => Promise.reject(new Error("Request timed out"));
  await queryClient.fetchQuery({ queryKey: JOB_KEY, queryFn }).catch(noop);
  await saveCache();

  const restoredClient = await restoreCache();

  expect(restoredClient.getQueryState(JOB_KEY)).toMatchObject({ data: "cached job", error: null });
});

it("restores nothing for another user", async () => {
  await saveCache();

  const restoredClient = await restoreCache("user-2");

  expect(restoredClient.getQueryData(JOB_KEY)).toBeUndefined();
});

it("saves nothing after the session has ended", async () => {
  const abortController = new AbortController();
  abortController.abort();

  await saveCache(abortController.signal);

  expect((await restoreCache()).getQueryData(JOB_KEY)).toBeUndefined();
});

it("drops the oldest query when the cache exceeds MAX_CACHE_LENGTH", async () => {
  const largeData = "x".repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(queryKeys.job("older"), largeData, { updatedAt: 1 });
  queryClient.setQueryData(queryKeys.job("newer"), largeData, { updatedAt: 2 });

  await saveCache();

  const restoredClient = await restoreCache();
  expect(restoredClient.getQueryData(queryKeys.job("older"))).toBeUndefined();
  expect(restoredClient.getQueryData(queryKeys.job("newer"))).toBe(largeData);
});

it("keeps the first two pages of a list", async () => {
  const pages = [1, 2, 3, 4];
  queryClient.setQueryData(queryKeys.jobs({}), { pages, pageParams: pages });

  await saveCache();

  expect((await restoreCache()).getQueryData(queryKeys.jobs({}))).toEqual({
    pages: [1, 2],
    pageParams: [1, 2],
  });
});

it("saves no search results", async () => {
  const searchKey = queryKeys.jobs({ query: "socket" });
  queryClient.setQueryData(searchKey, "results");

  await saveCache();

  expect((await restoreCache()).getQueryData(searchKey)).toBeUndefined();
});
