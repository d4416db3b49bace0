import { screen } from "@testing-library/react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { buildJob } from "@test/factories";
import { renderComponent } from "@test/renderComponent";

import { JobTags } from "./JobTags";

const DONE: Partial<JobRead> = { status: "done", doneAt: new Date().toISOString() };

it.each<[string, Partial<JobRead>]>([
  ["Accepted", { acceptance: "accepted" }],
  ["Rejected", { acceptance: "rejected" }],
  ["Done today", DONE],
  ["Waiting for permission", { ...DONE, billingStatus: "requested" }],
  ["Approved for invoicing", { ...DONE, billingStatus: "approved" }],
  ["Invoiced · 2025/041", { ...DONE, billingStatus: "invoiced", invoiceNumber: "2025/041" }],
])("shows %s", async (expectedText, overrides) => {
  await renderComponent(<JobTags job={buildJob(overrides)} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
