import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type { UninvoicedJobRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";

export function useUninvoicedJobsQuery(projectId: string): UseQueryResult<UninvoicedJobRead[]> {
  const api = useApiClient();

  return useQuery({
    queryKey: queryKeys.uninvoicedJobs(projectId),
    queryFn: () =>
      unwrapResponse(
        api.GET("/projects/{project_id}/uninvoiced-jobs", {
          params: { path: { project_id: projectId } },
        }),
      ),
  });
}
