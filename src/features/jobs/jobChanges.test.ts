import type { JobRead } from "@/shared/api/schema.generated";
import { buildJob } from "@test/factories";
import { buildJobEvent } from "@test/jobEvents";

import { listJobChanges } from "./jobChanges";

const job = buildJob({ title: "Sockets", amount: "140.00" });
const priceItems = [{ description: "Labour", quantity: "2.00", unitPrice: "70.00" }];

it.each<[Partial<JobRead>, string, string, string]>([
  [{ amount: "180.00" }, "amount", "€140.00", "€180.00"],
  [{ amount: null }, "amount", "€140.00", "No amount"],
  [{ isBillable: false }, "amount", "€140.00", "No charge"],
  [{ vatRate: "22.00" }, "vatRate", "", "22%"],
  [{ priceItems }, "priceItems", "", "Labour · 2 × €70.00"],
  [{ title: "Three sockets" }, "title", "Sockets", "Three sockets"],
  [{ description: "Flush fitted" }, "description", "", "Flush fitted"],
  [{ priority: "high" }, "priority", "Normal", "High"],
])("lists %j as one change", (overrides, fieldName, oldText, newText) => {
  expect(listJobChanges(job, { ...job, ...overrides }, "en")).toEqual([
    { fieldName, oldText, newText },
  ]);
});

it("lists no change for a completion", () => {
  const doneJob: JobRead = { ...job, status: "done", version: 2 };

  expect(listJobChanges(job, doneJob, "en")).toEqual([]);
});

it("compares only the amount with an event that has no text", () => {
  const event = buildJobEvent({ kind: "accepted", amount: "100.00" });

  expect(listJobChanges(event, job, "en")).toEqual([
    { fieldName: "amount", oldText: "€100.00", newText: "€140.00" },
  ]);
});
