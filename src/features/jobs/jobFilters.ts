import type { JobFilters } from "@/shared/api/queryKeys";
import type { JobListKind } from "@/shared/navigation/routes";

import type { PeriodStarts } from "./periodStarts";

export const FEED_FILTER_NAMES = ["all", "todo", "done", "awaitingAnswer"] as const;

export type FeedFilterName = (typeof FEED_FILTER_NAMES)[number];

export const FEED_FILTERS: Record<FeedFilterName, JobFilters> = {
  all: {},
  todo: { status: "todo" },
  done: { status: "done" },
  awaitingAnswer: { acceptance: "pending", invoiced: false },
};

/** Returns the filters that select the jobs which the Home tile `kind` counts. */
export function getJobListFilters(kind: JobListKind, periodStarts: PeriodStarts): JobFilters {
  const filtersByKind: Record<JobListKind, JobFilters> = {
    highPriority: { role: "provider", status: "todo", priority: "high" },
    todo: { role: "provider", status: "todo" },
    uninvoiced: { role: "provider", status: "done", invoiced: false },
    doneToday: { role: "provider", status: "done", doneSince: periodStarts.dayStart },
    doneWeek: { role: "provider", status: "done", doneSince: periodStarts.weekStart },
    doneMonth: { role: "provider", status: "done", doneSince: periodStarts.monthStart },
    doneYear: { role: "provider", status: "done", doneSince: periodStarts.yearStart },
    awaitingAnswer: { role: "customer", ...FEED_FILTERS.awaitingAnswer },
    search: {},
  };
  return filtersByKind[kind];
}
