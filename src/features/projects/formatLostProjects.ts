import type { ProjectRead } from "@/shared/api/schema.generated";
import { i18n } from "@/shared/i18n/i18n";

const MAX_NAMED_PROJECT_COUNT = 3;

/** Returns the message that tells a customer which projects they can no longer open. */
export function formatLostProjects(projects: ProjectRead[]): string {
  const parts = projects.slice(0, MAX_NAMED_PROJECT_COUNT).map(({ name }) => `“${name}”`);
  const remainingCount = projects.length - parts.length;
  if (remainingCount > 0) parts.push(i18n.t("projects.otherProjects", { count: remainingCount }));

  const last = parts.pop();
  const names =
    parts.length > 0 ? i18n.t("projects.nameList", { first: parts.join(", "), last }) : last;
  return i18n.t("projects.membershipEnded", { names });
}
