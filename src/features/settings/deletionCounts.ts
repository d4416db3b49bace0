import type { ProjectRead } from "@/shared/api/schema.generated";

interface DeletionCounts {
  projectCount: number;
  jobCount: number;
  membershipCount: number;
}

/** Counts what account deletion removes. Archived projects count; other people's jobs do not. */
export function countDeletedData(projects: ProjectRead[]): DeletionCounts {
  const ownProjects = projects.filter((project) => project.role === "provider");
  return {
    projectCount: ownProjects.length,
    jobCount: ownProjects.reduce((total, project) => total + project.jobCount, 0),
    membershipCount: projects.length - ownProjects.length,
  };
}
