import { getOtherPartyName } from "@/features/projects/getOtherPartyName";
import type { ProjectRead } from "@/shared/api/schema.generated";

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Like the cross-project job list, this leaves out the jobs of an archived project. */
export function countItemsToAnswer(project: ProjectRead): number {
  if (project.role !== "customer") return 0;
  return project.pendingRequestCount + (project.archived ? 0 : project.pendingJobCount);
}

/** Moves the projects that wait for the user's answer to the front, keeping the order otherwise. */
export function sortWaitingFirst(projects: ProjectRead[]): ProjectRead[] {
  return [
    ...projects.filter((project) => countItemsToAnswer(project) > 0),
    ...projects.filter((project) => countItemsToAnswer(project) === 0),
  ];
}

function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(COMBINING_MARK_PATTERN, "")
    .replaceAll("’", "'")
    .toLowerCase();
}

/** Matches the name and the other party, ignoring case, accents and the shape of an apostrophe. */
export function searchProjects(projects: ProjectRead[], searchText: string): ProjectRead[] {
  const searchTerm = normalizeSearchText(searchText.trim());
  return projects.filter((project) => {
    const searchableText = [project.name, getOtherPartyName(project)].join(" ");
    return normalizeSearchText(searchableText).includes(searchTerm);
  });
}
