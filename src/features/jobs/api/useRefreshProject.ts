import { useQueryClient } from "@tanstack/react-query";

import { invalidateChangedQueries, type ProjectChange } from "@/shared/api/queryKeys";

/** For pull to refresh on a screen that shows several queries of one project or job. */
export function useRefreshProject(): (scope: ProjectChange) => Promise<void> {
  const queryClient = useQueryClient();
  return (scope) => invalidateChangedQueries(queryClient, [scope]);
}
