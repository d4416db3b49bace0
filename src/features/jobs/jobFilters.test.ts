import { buildJob } from "@test/factories";

import { addSearchFilter, getJobListFilters, matchesFilters } from "./jobFilters";
import { getPeriodStarts } from "./periodStarts";

const periodStarts = getPeriodStarts(new Date("2027-02-10T12:00"));
const { dayStart, weekStart, monthStart, yearStart } = periodStarts;

it.each([
  ["highPriority", { role: "provider", status: "todo", priority: "high" }],
  ["todo", { role: "provider", status: "todo" }],
  ["uninvoiced", { role: "provider", status: "done", invoiced: false }],
  ["doneToday", { role: "provider", status: "done", doneSince: dayStart }],
  ["doneWeek", { role: "provider", status: "done", doneSince: weekStart }],
  ["doneMonth", { role: "provider", status: "done", doneSince: monthStart }],
  ["doneYear", { role: "provider", status: "done", doneSince: yearStart }],
  ["awaitingAnswer", { role: "customer", awaitingAnswer: true }],
  ["search", { includeArchived: true }],
] as const)("returns the filters of the %s list", (kind, expectedFilters) => {
  expect(getJobListFilters(kind, periodStarts)).toEqual(expectedFilters);
});

it.each([
  ["search", true],
  ["todo", false],
] as const)("searches the %s list with includeArchived=%s", (kind, includeArchived) => {
  const filters = addSearchFilter(getJobListFilters(kind, periodStarts), "fuse");

  expect(filters).toMatchObject({ query: "fuse", includeArchived });
});

it.each([
  [{ projectId: "project-id" }, true],
  [{ projectId: "other-project-id" }, false],
  [{ role: "provider", status: "todo", priority: "normal" }, true],
  [{ priority: "high" }, false],
  [{ status: "done" }, false],
  [{ awaitingAnswer: true }, false],
] as const)("evaluates %j for an accepted to-do job as %s", (filters, expectedResult) => {
  const job = buildJob({
    projectId: "project-id",
    acceptance: "accepted",
    isAwaitingAnswer: false,
  });

  expect(matchesFilters(job, filters)).toBe(expectedResult);
});
