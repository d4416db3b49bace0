import type { ProjectRead } from "@/shared/api/schema.generated";

const COMBINING_MARK_PATTERN = /\p{M}/gu;
const APOSTROPHE_PATTERN = /['’‘`´ʼ]/g;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

/** Letters that Unicode does not decompose, as PostgreSQL's `unaccent` writes them in a job search. */
const PLAIN_LETTERS: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ł: "l" };

function normalizeSearchText(text: string): string {
  const baseText = text.normalize("NFKD").toLowerCase().replace(COMBINING_MARK_PATTERN, "");
  return Array.from(baseText, (letter) => PLAIN_LETTERS[letter] ?? letter).join("");
}

function buildSearchableText({ name, customerCompany, owner, role }: ProjectRead): string {
  const providerName = role === "customer" ? owner.displayName : null;
  const text = [name, customerCompany, providerName].join(" ");
  return normalizeSearchText(text.replace(APOSTROPHE_PATTERN, ""));
}

/** Returns the projects that hold every word of `searchText`, whatever its case and accents. */
export function searchProjects(projects: ProjectRead[], searchText: string): ProjectRead[] {
  const words = normalizeSearchText(searchText.replace(APOSTROPHE_PATTERN, " ")).match(
    WORD_PATTERN,
  );
  if (!words) return [];

  return projects.filter((project) => {
    const searchableText = buildSearchableText(project);
    return words.every((word) => searchableText.includes(word));
  });
}
