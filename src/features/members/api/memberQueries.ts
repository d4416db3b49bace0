import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type { MemberRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";

/** Lists the invited and active members, oldest first. A customer gets `forbidden`. */
export function useMembersQuery(projectId: string): UseQueryResult<MemberRead[]> {
  const api = useApiClient();

  return useQuery({
    queryKey: queryKeys.members(projectId),
    queryFn: () =>
      unwrapResponse(
        api.GET("/projects/{project_id}/members", { params: { path: { project_id: projectId } } }),
      ),
  });
}
