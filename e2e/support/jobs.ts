// Changes jobs through the real API.
import { addDays } from "date-fns/addDays";

import { unwrapResponse } from "@/shared/api/client";
import type { JobRead, JobUpdate } from "@/shared/api/schema.generated";
import { toCalendarDate } from "@/shared/utils/dates";

import type { Account } from "./api";

export const UPCOMING_DATE = toCalendarDate(addDays(new Date(), 3));

export function updateJob(provider: Account, job: JobRead, fields: Partial<JobUpdate>) {
  return unwrapResponse(
    provider.api.PATCH("/jobs/{job_id}", {
      params: { path: { job_id: job.id } },
      body: { version: job.version, ...fields },
    }),
  );
}

export function answerJob(
  customer: Account,
  job: JobRead,
  kind: "accept" | "reject",
  reason?: string,
) {
  return unwrapResponse(
    customer.api.POST(`/jobs/{job_id}/${kind}`, {
      params: { path: { job_id: job.id } },
      body: { version: job.version, reason },
    }),
  );
}
