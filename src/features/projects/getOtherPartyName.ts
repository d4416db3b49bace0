import type { ProjectRead } from "@/shared/api/schema.generated";

/** Returns the provider's name for a customer, and the customer's company for the provider. */
export function getOtherPartyName(project: ProjectRead): string | undefined {
  if (project.role === "customer") return project.owner.displayName;
  return project.customerCompany ?? undefined;
}
