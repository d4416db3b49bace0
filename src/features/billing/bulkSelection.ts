import type { EligibleProjectRead, UninvoicedJobRead } from "@/shared/api/schema.generated";
import { createUserStore } from "@/shared/session/userStores";

import { isIncludedInSelectAll, MAX_BILLED_JOB_COUNT } from "./checklistRules";

/** What the provider changed for one project. An absent field has its default. */
export interface ProjectChoice {
  isChecked?: boolean;
  jobIds?: readonly string[];
}

export interface ProjectSelection {
  project: EligibleProjectRead;
  /** The jobs that the project's request holds if the project is checked. */
  jobs: UninvoicedJobRead[];
  isChecked: boolean;
}

/** The choices by project id. The list of projects and a project's list of jobs share them. */
export const useProjectChoices = createUserStore<Record<string, ProjectChoice>>({});

export function updateProjectChoice(projectId: string, changes: ProjectChoice): void {
  useProjectChoices.setState((choices) => ({ [projectId]: { ...choices[projectId], ...changes } }));
}

export function resetProjectChoices(): void {
  useProjectChoices.setState({}, true);
}

export function canBeRequested({ project, jobs }: Omit<ProjectSelection, "isChecked">): boolean {
  return project.approverStatus !== "none" && jobs.length > 0;
}

/** By default a rejected job is unchecked, and so is a project with a job that has no amount. */
export function buildProjectSelection(
  project: EligibleProjectRead,
  { isChecked, jobIds }: ProjectChoice = {},
): ProjectSelection {
  const jobs = project.jobs
    .filter((job) => (jobIds ? jobIds.includes(job.id) : isIncludedInSelectAll(job)))
    .slice(0, MAX_BILLED_JOB_COUNT);
  const hasAllAmounts = jobs.every((job) => job.amount !== null);
  return {
    project,
    jobs,
    isChecked: canBeRequested({ project, jobs }) && (isChecked ?? hasAllAmounts),
  };
}
