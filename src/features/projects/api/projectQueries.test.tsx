import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { createApiClient } from "@/shared/api/client";
import { createQueryClient } from "@/shared/api/queryClient";
import { queryKeys } from "@/shared/api/queryKeys";
import { ApiClientContext } from "@/shared/api/useApiClient";
import { buildJob, buildProject } from "@test/factories";
import { mockProjects } from "@test/mockProjects";
import { API_URL } from "@test/server";

import { useProjectQuery, useProjectsQuery } from "./projectQueries";

const project = buildProject({ role: "customer" });
const job = buildJob({ projectId: project.id });

/** Renders `useHook` with a stale project list and one job in the cache. */
function renderWithCache<Result>(useHook: () => Result) {
  const apiClient = createApiClient({ apiUrl: API_URL });
  const queryClient = createQueryClient({ onUnexpectedError: jest.fn() });
  queryClient.setQueryData(queryKeys.projects(), [project], { updatedAt: 1 });
  queryClient.setQueryData(queryKeys.job(job.id), job);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ApiClientContext value={apiClient}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>{children}</NavigationContainer>
        </QueryClientProvider>
      </ApiClientContext>
    );
  }

  return { queryClient, ...renderHook(useHook, { wrapper: Providers }) };
}

it("removes a cached job when its project leaves the list", async () => {
  mockProjects();

  const { queryClient, result } = renderWithCache(useProjectsQuery);

  await waitFor(() => expect(result.current.isFetchedAfterMount).toBe(true));
  expect(queryClient.getQueryData(queryKeys.job(job.id))).toBeUndefined();
});

it("keeps a cached job when the list only gains a project", async () => {
  mockProjects(project, buildProject());

  const { queryClient, result } = renderWithCache(useProjectsQuery);

  await waitFor(() => expect(result.current.isFetchedAfterMount).toBe(true));
  expect(queryClient.getQueryData(queryKeys.job(job.id))).toEqual(job);
});

it("returns a listed project before its own request completes", async () => {
  mockProjects({ ...project, name: "Renamed" });

  const { result } = renderWithCache(() => useProjectQuery(project.id));

  expect(result.current.data).toEqual(project);
  await waitFor(() => expect(result.current.data?.name).toBe("Renamed"));
});

it("keeps the refusal of a project that an outdated list still holds", async () => {
  mockProjects();
  const { result, rerender } = renderWithCache(() => useProjectQuery(project.id));
  await waitFor(() => expect(result.current.isError).toBe(true));

  rerender(undefined);

  expect(result.current.data).toBeUndefined();
});
