import type { QueryClient } from "@tanstack/react-query";

import { listQueryJobs } from "./jobCache";
import { isPagedData, updateItems } from "./pagination";

function hasProjectId(value: unknown, projectId: string): boolean {
  const isObject = typeof value === "object" && value !== null;
  return isObject && "projectId" in value && value.projectId === projectId;
}

/** Removes the cached data of a project that the user lost, and keeps that of other projects. */
export function removeProjectQueries(queryClient: QueryClient, projectId: string): void {
  const queryCache = queryClient.getQueryCache();
  const jobIds = queryCache
    .getAll()
    .flatMap(({ queryKey }) => listQueryJobs(queryClient, queryKey))
    .filter((job) => job.projectId === projectId)
    .map((job) => job.id);

  function omitProjectItems(items: unknown[]): unknown[] {
    return items.filter((item) => !hasProjectId(item, projectId));
  }

  for (const query of queryCache.getAll()) {
    const [, parameters] = query.queryKey;
    const { data } = query.state;
    const belongsToProject =
      parameters.projectId === projectId ||
      jobIds.some((jobId) => jobId === parameters.jobId) ||
      hasProjectId(data, projectId);

    if (belongsToProject) {
      // The open screen's own refetch fails, which replaces its data with the reason.
      if (!query.isActive()) queryCache.remove(query);
    } else if (isPagedData(data)) {
      query.setState({ data: updateItems(data, omitProjectItems) });
    } else if (Array.isArray(data)) {
      query.setState({ data: omitProjectItems(data) });
    }
  }
}
