import { QueryClient } from "@tanstack/react-query";

import { buildJob, buildPage } from "@test/factories";

import { listQueryJobs } from "./jobCache";
import { queryKeys } from "./queryKeys";
import { removeProjectQueries } from "./removeProjectQueries";
import type { JobRead } from "./schema.generated";

const lostJob = buildJob({ projectId: "lost-project" });
const otherJob = buildJob({ projectId: "other-project" });

function buildList(items: unknown[]) {
  return { pages: [buildPage(items)], pageParams: [undefined] };
}

/** Caches a feed, a job, its comments and an invoice, and returns their keys. */
function cacheProject(queryClient: QueryClient, job: JobRead) {
  const { id, projectId } = job;
  const entries = [
    { queryKey: queryKeys.jobs({ projectId }), data: buildList([job]) },
    { queryKey: queryKeys.job(id), data: job },
    { queryKey: queryKeys.comments(id), data: buildList([]) },
    { queryKey: queryKeys.invoice(`invoice-of-${id}`), data: { projectId } },
  ];
  entries.forEach(({ queryKey, data }) => queryClient.setQueryData(queryKey, data));
  return entries.map(({ queryKey }) => queryKey);
}

it("removes only the queries of the lost project", () => {
  const queryClient = new QueryClient();
  cacheProject(queryClient, lostJob);
  const expectedKeys = cacheProject(queryClient, otherJob);

  removeProjectQueries(queryClient, lostJob.projectId);

  const remainingQueries = queryClient.getQueryCache().getAll();
  expect(remainingQueries.map(({ queryKey }) => queryKey)).toEqual(expectedKeys);
});

it("removes the lost project's items from a list that spans projects", () => {
  const queryClient = new QueryClient();
  const listKey = queryKeys.jobs({ role: "customer" });
  queryClient.setQueryData(listKey, buildList([lostJob, otherJob]));

  removeProjectQueries(queryClient, lostJob.projectId);

  expect(listQueryJobs(queryClient, listKey)).toEqual([otherJob]);
});
