import type { JobRead } from "@/shared/api/schema.generated";
import { buildJob } from "@test/factories";

import { buildFormBase, getEditedVersion } from "./formBase";

const job = buildJob({ version: 1 });
const base = buildFormBase(job, "en");
const unconfirmedWrite = {
  jobId: job.id,
  version: 1,
  content: { ...job, title: "Own edit" },
  status: "todo",
} as const;

it.each<[number, Partial<JobRead>]>([
  [3, { status: "done" }],
  [3, { status: "done", title: "Own edit" }],
  [1, { acceptance: "accepted" }],
  [1, { amount: "90.00" }],
])("edits version %i when version 3 has %j", (expectedVersion, changes) => {
  const latestJob = { ...job, ...changes, version: 3 };

  expect(getEditedVersion(latestJob, { base, unconfirmedWrite }, "en")).toBe(expectedVersion);
});
