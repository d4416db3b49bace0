import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { SegmentedControl } from "@/shared/ui";

import { useProjectsQuery } from "../api/projectQueries";
import { countWaitingRequests } from "../projectCounts";
import { hasRole, selectRole, useActiveRole } from "../useActiveRole";

interface RoleSwitchProps {
  /** Counts the badge of the inactive role from its projects. By default it counts requests. */
  getBadgeCount?: (projects: ProjectRead[]) => number;
}

const ROLES = ["provider", "customer"] as const;

/** Renders nothing unless the user has both roles. */
export function RoleSwitch({
  getBadgeCount = countWaitingRequests,
}: RoleSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: projects = [] } = useProjectsQuery();
  const activeRole = useActiveRole();

  if (!ROLES.every((role) => hasRole(projects, role))) return null;

  const inactiveProjects = projects.filter((project) => project.role !== activeRole);
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`projects.roles.${role}`),
    badgeCount: role === activeRole ? 0 : getBadgeCount(inactiveProjects),
  }));

  return (
    <SegmentedControl
      label={t("projects.roleSwitch")}
      options={options}
      value={activeRole}
      onChange={selectRole}
    />
  );
}
