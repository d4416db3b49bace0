import type { ProjectRead } from "@/shared/api/schema.generated";

type CountField = "pendingJobCount" | "pendingRequestCount" | "approvedRequestCount";

export function sumCounts(projects: ProjectRead[], field: CountField): number {
  return projects.reduce((total, project) => total + project[field], 0);
}

/** Counts the requests that the user is to invoice as the provider or to answer as a customer. */
export function countWaitingRequests(projects: ProjectRead[]): number {
  const providerProjects = projects.filter((project) => project.role === "provider");
  const customerProjects = projects.filter((project) => project.role === "customer");
  return (
    sumCounts(providerProjects, "approvedRequestCount") +
    sumCounts(customerProjects, "pendingRequestCount")
  );
}

/** The server leaves out the jobs of a pending request and those of an archived project. */
export function countJobsToAccept(projects: ProjectRead[]): number {
  const customerProjects = projects.filter((project) => project.role === "customer");
  return sumCounts(customerProjects, "pendingJobCount");
}

/** Counts the jobs and the requests that wait for the user. */
export function countWaitingItems(projects: ProjectRead[]): number {
  return countJobsToAccept(projects) + countWaitingRequests(projects);
}
