import type { JobFilters } from "@/shared/api/queryKeys";
import type { JobRead } from "@/shared/api/schema.generated";
import type { JobListKind } from "@/shared/navigation/routes";

import type { PeriodStarts } from "./periodStarts";

export const FEED_FILTER_NAMES = ["all", "todo", "done", "awaitingAnswer"] as const;

export type FeedFilterName = (typeof FEED_FILTER_NAMES)[number];

export const FEED_FILTERS: Record<FeedFilterName, JobFilters> = {
  all: {},
  todo: { status: "todo" },
  done: { status: "done" },
  awaitingAnswer: { awaitingAnswer: true },
};

export const TODO_FILTERS: JobFilters = { role: "provider", status: "todo" };

export const AWAITING_ANSWER_FILTERS: JobFilters = { role: "customer", awaitingAnswer: true };

/** Returns the filters that select the jobs which the Home tile `kind` counts. */
export function getJobListFilters(kind: JobListKind, periodStarts: PeriodStarts): JobFilters {
  const filtersByKind: Record<JobListKind, JobFilters> = {
    highPriority: { ...TODO_FILTERS, priority: "high" },
    todo: TODO_FILTERS,
    uninvoiced: { role: "provider", status: "done", invoiced: false },
    doneToday: { role: "provider", status: "done", doneSince: periodStarts.dayStart },
    doneWeek: { role: "provider", status: "done", doneSince: periodStarts.weekStart },
    doneMonth: { role: "provider", status: "done", doneSince: periodStarts.monthStart },
    doneYear: { role: "provider", status: "done", doneSince: periodStarts.yearStart },
    awaitingAnswer: AWAITING_ANSWER_FILTERS,
    search: { includeArchived: true },
  };
  return filtersByKind[kind];
}

/** Narrows a list to `searchText`. By default, the server would add archived projects to it. */
export function addSearchFilter(filters: JobFilters, searchText: string): JobFilters {
  return searchText === "" ? filters : { includeArchived: false, ...filters, query: searchText };
}

/** Evaluates the filters that can select a to-do job, except `query`. */
export function matchesFilters(job: JobRead, filters: JobFilters): boolean {
  const hasMatchingFields = (["projectId", "role", "status", "priority"] as const).every(
    (name) => !filters[name] || filters[name] === job[name],
  );
  return hasMatchingFields && (!filters.awaitingAnswer || job.isAwaitingAnswer);
}
