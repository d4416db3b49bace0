import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse, type ApiClient } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import { removeProjectQueries } from "@/shared/api/removeProjectQueries";
import type { ProjectCreate, ProjectRead, ProjectUpdate } from "@/shared/api/schema.generated";
import { sendDeletion } from "@/shared/api/sendDeletion";
import { useApiClient } from "@/shared/api/useApiClient";
import { showToast } from "@/shared/ui";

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
  const { id, ...fields } = body;
  const isUpToDate =
    project.name === fields.name &&
    project.customerCompany === fields.customerCompany &&
    project.vatRate === fields.vatRate;
  return isUpToDate ? project : updateProject(api, id, fields);
}

function cacheProject(queryClient: QueryClient, project: ProjectRead): void {
  queryClient.setQueryData(queryKeys.project(project.id), project);
}

function cacheNewProject(queryClient: QueryClient, project: ProjectRead): void {
  cacheProject(queryClient, project);
  // A list that was requested earlier lacks `project`, and would report it as lost.
  void queryClient.cancelQueries({ queryKey: queryKeys.projects() });
  queryClient.setQueryData<ProjectRead[]>(queryKeys.projects(), (projects = []) => [
    project,
    ...projects.filter(({ id }) => id !== project.id),
  ]);
}

function removeListedProject(queryClient: QueryClient, projectId: string): void {
  queryClient.setQueryData<ProjectRead[]>(queryKeys.projects(), (projects) =>
    projects?.filter(({ id }) => id !== projectId),
  );
  removeProjectQueries(queryClient, projectId);
  // `removeProjectQueries` keeps the open feed's queries, and no refetch will clear them.
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1].projectId === projectId });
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
    onSuccess: (project) => cacheNewProject(queryClient, project),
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
  const { t } = useTranslation();
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () =>
      sendDeletion(() =>
        api.POST("/projects/{project_id}/leave", { params: { path: { project_id: projectId } } }),
      ),
    onSuccess: () => {
      removeListedProject(queryClient, projectId);
      showToast({ message: t("projects.leave.done") });
    },
  });
}
