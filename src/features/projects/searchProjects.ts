import type { ProjectRead } from "@/shared/api/schema.generated";

const MARK_OR_INVISIBLE_PATTERN = /[\p{M}\p{Cf}]/gu;
const APOSTROPHE_PATTERN = /['’‘`´ʼ]/g;
const JOINING_PUNCTUATION_PATTERN = /[./\p{Pd}]/gu;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

/** Characters that Unicode does not decompose, as the server writes them in a job search. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ł: "l",
  "×": "x",
  "°": "o",
};

function normalizeSearchText(text: string): string {
  const baseText = text.normalize("NFKD").toLowerCase().replace(MARK_OR_INVISIBLE_PATTERN, "");
  return Array.from(baseText, (letter) => PLAIN_LETTERS[letter] ?? letter).join("");
}

/** Punctuation inside a word is dropped, so that "srl" and "s.r.l." both find "S.r.l.". */
function buildSearchableText({ name, customerCompany, owner, role }: ProjectRead): string {
  const providerName = role === "customer" ? owner.displayName : null;
  const text = [name, customerCompany, providerName].join(" ").replace(APOSTROPHE_PATTERN, "");
  return normalizeSearchText(text).replace(JOINING_PUNCTUATION_PATTERN, "");
}

/** A text of symbols only, such as an emoji, is split at spaces. */
function splitWords(searchText: string): string[] {
  const text = normalizeSearchText(searchText.replace(APOSTROPHE_PATTERN, " "));
  return text.match(WORD_PATTERN) ?? text.match(/\S+/g) ?? [];
}

/** Returns the projects that hold every word of `searchText`, whatever its case and accents. */
export function searchProjects(projects: ProjectRead[], searchText: string): ProjectRead[] {
  const words = splitWords(searchText);
  if (words.length === 0) return [];

  return projects.filter((project) => {
    const searchableText = buildSearchableText(project);
    return words.every((word) => searchableText.includes(word));
  });
}
