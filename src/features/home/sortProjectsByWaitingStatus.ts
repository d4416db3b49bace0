import { countWaitingItems } from "@/features/projects/projectCounts";
import type { ProjectRead } from "@/shared/api/schema.generated";

/** Moves the projects that wait for the user to the front, keeping the order otherwise. */
export function sortProjectsByWaitingStatus(projects: ProjectRead[]): ProjectRead[] {
  return [
    ...projects.filter((project) => countWaitingItems([project]) > 0),
    ...projects.filter((project) => countWaitingItems([project]) === 0),
  ];
}
