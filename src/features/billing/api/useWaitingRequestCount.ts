import { useProjectsQuery } from "@/features/projects/api/projectQueries";
import { countWaitingRequests } from "@/features/projects/projectCounts";

export function useWaitingRequestCount(): number {
  const { data: projects = [] } = useProjectsQuery();
  return countWaitingRequests(projects);
}
