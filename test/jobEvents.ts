import { randomUUID } from "node:crypto";

import { jobContentSchema } from "@/features/jobs/jobContent";
import type { JobEventRead, JobRead } from "@/shared/api/schema.generated";

import { PROVIDER } from "./factories";

/** Builds an event without a snapshot. */
export function buildJobEvent(overrides: Partial<JobEventRead> = {}): JobEventRead {
  return {
    id: randomUUID(),
    kind: "created",
    actor: PROVIDER,
    at: "2027-01-04T09:00:00Z",
    reason: null,
    answerChannel: null,
    billingRequestId: null,
    invoiceNumber: null,
    doneAt: null,
    title: null,
    description: null,
    priority: null,
    plannedDate: null,
    amount: null,
    priceItems: null,
    isBillable: null,
    vatRate: null,
    ...overrides,
  };
}

/** Builds an event with a snapshot of `job`. */
export function buildSnapshotEvent(job: JobRead, overrides: Partial<JobEventRead> = {}) {
  return buildJobEvent({ ...jobContentSchema.parse(job), vatRate: job.vatRate, ...overrides });
}
