import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import { unwrapResponse, type ApiClient } from "@/shared/api/client";
import { removeInactiveQueries } from "@/shared/api/errorHandler";
import { queryKeys } from "@/shared/api/queryKeys";
import type { ProjectCreate, ProjectRead, ProjectUpdate } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";

function updateProject(
  api: ApiClient,
  projectId: string,
  body: ProjectUpdate,
): Promise<ProjectRead> {
  return unwrapResponse(
    api.PATCH("/projects/{project_id}", { params: { path: { project_id: projectId } }, body }),
  );
}

async function createProject(api: ApiClient, body: Required<ProjectCreate>): Promise<ProjectRead> {
  const project = await unwrapResponse(api.POST("/projects", { body }));
  // A retry of `body.id` returns the stored project, without the changes typed since.
  const { name, customerCompany } = body;
  const isUpToDate = project.name === name && project.customerCompany === customerCompany;
  return isUpToDate ? project : updateProject(api, project.id, { name, customerCompany });
}

function cacheProject(queryClient: QueryClient, project: ProjectRead): void {
  queryClient.setQueryData(queryKeys.project(project.id), project);
}

function removeListedProject(queryClient: QueryClient, projectId: string): void {
  queryClient.setQueryData<ProjectRead[]>(queryKeys.projects(), (projects) =>
    projects?.filter(({ id }) => id !== projectId),
  );
  removeInactiveQueries(queryClient);
}

export function useCreateProjectMutation(): UseMutationResult<
  ProjectRead,
  Error,
  Required<ProjectCreate>
> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body) => createProject(api, body),
    onSuccess: (project) => cacheProject(queryClient, project),
  });
}

export function useUpdateProjectMutation(
  projectId: string,
): UseMutationResult<ProjectRead, Error, ProjectUpdate> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body) => updateProject(api, projectId, body),
    onSuccess: (project) => cacheProject(queryClient, project),
  });
}

export function useLeaveProjectMutation(
  projectId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST("/projects/{project_id}/leave", { params: { path: { project_id: projectId } } }),
      ),
    onSuccess: () => removeListedProject(queryClient, projectId),
  });
}
