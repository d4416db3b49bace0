import type { ProjectRead } from "@/shared/api/schema.generated";

import { getOtherPartyName } from "./getOtherPartyName";

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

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
