import type { UninvoicedJobRead } from "@/shared/api/schema.generated";

export function isSelectable(job: UninvoicedJobRead): boolean {
  return job.billingStatus !== "requested";
}

/** A job that the customer rejected can be billed, but only when it is checked by hand. */
export function isIncludedInSelectAll(job: UninvoicedJobRead): boolean {
  return isSelectable(job) && job.acceptance !== "rejected";
}

export function isEligible(job: UninvoicedJobRead): boolean {
  return job.billingStatus === "eligible";
}

/** Counts the approved jobs that lose their approval when an invoice covers `selectedJobs`. */
export function countOmittedApprovedJobs(
  jobs: readonly UninvoicedJobRead[],
  selectedJobs: readonly UninvoicedJobRead[],
): number {
  const selectedIds = new Set(selectedJobs.map((job) => job.id));
  const closedRequestIds = new Set(selectedJobs.map((job) => job.billingRequestId));
  return jobs.filter(
    (job) =>
      job.billingStatus === "approved" &&
      closedRequestIds.has(job.billingRequestId) &&
      !selectedIds.has(job.id),
  ).length;
}

/**
 * Whether one of `shownJobs` can still be billed, but no longer as it was shown. The server would
 * accept such a job, whereas it refuses one that cannot be billed any more.
 */
export function hasOutdatedJob(
  jobs: readonly UninvoicedJobRead[],
  shownJobs: readonly UninvoicedJobRead[],
): boolean {
  const shownJobsById = new Map(shownJobs.map((job) => [job.id, job]));
  return jobs.filter(isSelectable).some((job) => {
    const shownJob = shownJobsById.get(job.id);
    if (!shownJob) return false;
    return job.amount !== shownJob.amount || job.billingStatus !== shownJob.billingStatus;
  });
}
