import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryFunctionContext,
  type UseQueryResult,
} from "@tanstack/react-query";

import { isGoneError } from "@/shared/api/ApiError";
import { unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import { removeProjectQueries } from "@/shared/api/removeProjectQueries";
import type { ProjectRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { useScreenQuery } from "@/shared/api/useScreenQuery";
import { showToast } from "@/shared/ui";

import { formatLostProjects } from "../formatLostProjects";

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
    const lostProjects = getCachedProjects(queryClient).filter(({ id }) => !projectIds.has(id));
    for (const { id } of lostProjects) removeProjectQueries(queryClient, id);
    if (lostProjects.length > 0) showToast({ message: formatLostProjects(lostProjects) });
    return projects;
  }

  return useQuery({ queryKey: queryKeys.projects(), queryFn: fetchProjects });
}

export function useProjectQuery(projectId: string): UseQueryResult<ProjectRead> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.project(projectId);

  function findListedProject(): ProjectRead | undefined {
    // A query without data takes its initial data again, which would replace the refusal.
    if (isGoneError(queryClient.getQueryState(queryKey)?.error)) return undefined;
    return getCachedProjects(queryClient).find(({ id }) => id === projectId);
  }

  return useScreenQuery({
    queryKey,
    queryFn: () =>
      unwrapResponse(
        api.GET("/projects/{project_id}", { params: { path: { project_id: projectId } } }),
      ),
    // Unlike placeholder data, initial data stays when the server cannot be reached.
    initialData: findListedProject,
    initialDataUpdatedAt: 0,
  });
}
