import { getJobListFilters } from "./jobFilters";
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
  ["awaitingAnswer", { role: "customer", acceptance: "pending", invoiced: false }],
] as const)("returns the filters of the %s list", (kind, expectedFilters) => {
  expect(getJobListFilters(kind, periodStarts)).toEqual(expectedFilters);
});
