import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryFunctionContext,
  type UseQueryResult,
} from "@tanstack/react-query";

import { unwrapResponse } from "@/shared/api/client";
import { removeInactiveQueries } from "@/shared/api/errorHandler";
import { queryKeys } from "@/shared/api/queryKeys";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { i18n } from "@/shared/i18n/i18n";
import { showToast } from "@/shared/ui";

function getCachedProjects(queryClient: QueryClient): ProjectRead[] {
  return queryClient.getQueryData<ProjectRead[]>(queryKeys.projects()) ?? [];
}

/** Lists the projects of both roles, archived ones included. */
export function useProjectsQuery(): UseQueryResult<ProjectRead[]> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  async function fetchProjects({ signal }: QueryFunctionContext): Promise<ProjectRead[]> {
    const projects = await unwrapResponse(api.GET("/projects"));
    // The list of a cancelled fetch can be older than the cached one, and is discarded.
    if (signal.aborted) return projects;

    const projectIds = new Set(projects.map((project) => project.id));
    const lostProject = getCachedProjects(queryClient).find(({ id }) => !projectIds.has(id));
    if (lostProject) {
      removeInactiveQueries(queryClient);
      showToast({ message: i18n.t("projects.membershipEnded", { name: lostProject.name }) });
    }
    return projects;
  }

  return useQuery({ queryKey: queryKeys.projects(), queryFn: fetchProjects });
}

export function useProjectQuery(projectId: string): UseQueryResult<ProjectRead> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: queryKeys.project(projectId),
    queryFn: () =>
      unwrapResponse(
        api.GET("/projects/{project_id}", { params: { path: { project_id: projectId } } }),
      ),
    placeholderData: () => getCachedProjects(queryClient).find(({ id }) => id === projectId),
  });
}
