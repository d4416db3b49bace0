import { MAX_ITEM_COUNTS } from "@/shared/api/limits.generated";
import type { UninvoicedJobRead } from "@/shared/api/schema.generated";

/** What the customer last said against billing a job. "deferred": unchecked in a request. */
export type Objection = "jobRejected" | "requestRejected" | "deferred";

export const MAX_BILLED_JOB_COUNT = MAX_ITEM_COUNTS.BillingRequestCreate.jobIds;

export function listObjections(job: UninvoicedJobRead): Objection[] {
  const objections: Objection[] = [];
  if (job.acceptance === "rejected") objections.push("jobRejected");
  if (job.lastBillingAnswer === "rejected") objections.push("requestRejected");
  if (job.lastBillingAnswer === "deferred") objections.push("deferred");
  return objections;
}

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

/** Whether one of `shownJobs` can still be billed, but no longer as it was shown. */
export function hasOutdatedJob(
  jobs: readonly UninvoicedJobRead[],
  shownJobs: readonly UninvoicedJobRead[],
): boolean {
  const shownJobsById = new Map(shownJobs.map((job) => [job.id, job]));
  return jobs.filter(isSelectable).some((job) => {
    const shownJob = shownJobsById.get(job.id);
    if (!shownJob) return false;
    return job.version !== shownJob.version || job.billingStatus !== shownJob.billingStatus;
  });
}
