import { z } from "zod";

import type { ProjectRead, Role } from "@/shared/api/schema.generated";
import { createPersistedUserStore } from "@/shared/session/userStores";

import { useProjectsQuery } from "./api/projectQueries";

const useRoleStore = createPersistedUserStore({
  name: "role",
  version: 1,
  schema: z.object({ selectedRole: z.enum(["provider", "customer"]) }),
  initialState: { selectedRole: "provider" },
});

export function selectRole(selectedRole: Role): void {
  useRoleStore.setState({ selectedRole });
}

export function hasRole(projects: ProjectRead[], role: Role): boolean {
  return projects.some((project) => project.role === role);
}

/** Returns the role that Home and Invoicing show. The selection applies only with both roles. */
export function useActiveRole(): Role {
  const { data: projects = [] } = useProjectsQuery();
  const selectedRole = useRoleStore((state) => state.selectedRole);

  if (!hasRole(projects, "customer")) return "provider";
  if (!hasRole(projects, "provider")) return "customer";
  return selectedRole;
}
