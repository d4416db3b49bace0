import { type QueryClient, replaceEqualDeep } from "@tanstack/react-query";

import type { AppQueryKey } from "./queryKeys";

/**
 * Changes part of the data of each query that matches `queryKey`. Unlike `setQueriesData`, it keeps
 * a query's fetch time, error and invalidation, because the rest of its data is as old as before.
 */
export function patchQueries<Data>(
  queryClient: QueryClient,
  queryKey: AppQueryKey,
  updateData: (data: Data, matchedKey: AppQueryKey) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const oldData = queryClient.getQueryData<Data>(query.queryKey);
    if (oldData === undefined) continue;
    const data = replaceEqualDeep(oldData, updateData(oldData, query.queryKey));
    if (data !== oldData) query.setState({ data });
  }
}
