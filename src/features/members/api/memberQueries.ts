import type { UseQueryResult } from "@tanstack/react-query";

import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type { MemberRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { useScreenQuery } from "@/shared/api/useScreenQuery";

/** Lists the invited and active members, oldest first. A customer gets `forbidden`. */
export function fetchMembers(api: ApiClient, projectId: string): Promise<MemberRead[]> {
  const params = { path: { project_id: projectId } };
  return unwrapResponse(api.GET("/projects/{project_id}/members", { params }));
}

export function useMembersQuery(projectId: string): UseQueryResult<MemberRead[]> {
  const api = useApiClient();

  return useScreenQuery({
    queryKey: queryKeys.members(projectId),
    queryFn: () => fetchMembers(api, projectId),
  });
}
