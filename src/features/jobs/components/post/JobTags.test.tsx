import { screen } from "@testing-library/react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { buildJob } from "@test/factories";
import { renderComponent } from "@test/renderComponent";

import { JobTags } from "./JobTags";

const DONE: Partial<JobRead> = {
  status: "done",
  doneAt: new Date().toISOString(),
  isAwaitingAnswer: false,
};

it.each<[string[], Partial<JobRead>]>([
  [["To do", "Awaiting answer"], { isAwaitingAnswer: true }],
  [["To do", "Rejected"], { acceptance: "rejected" }],
  [
    ["To do", "Planned for Tue 12 Jan 2021", "Accepted"],
    { acceptance: "accepted", plannedDate: "2021-01-12" },
  ],
  [["Done today"], { ...DONE, billingStatus: "no_charge", plannedDate: "2021-01-12" }],
  [["Done today", "Waiting for permission"], { ...DONE, billingStatus: "requested" }],
  [
    ["Done today", "Approved for invoicing"],
    { ...DONE, acceptance: "accepted", billingStatus: "approved" },
  ],
  [
    ["Done today", "Rejected", "Invoiced · 2025/041"],
    { ...DONE, acceptance: "rejected", billingStatus: "invoiced", invoiceNumber: "2025/041" },
  ],
])("shows only %j", async (expectedLabels, overrides) => {
  await renderComponent(<JobTags job={buildJob(overrides)} />);

  const labels = screen.getAllByText(/\w/).map((label) => label.props.children);
  expect(labels).toEqual(expectedLabels);
});
