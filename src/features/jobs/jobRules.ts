import type { BillingStatus, JobRead } from "@/shared/api/schema.generated";

export type LockReason = Exclude<BillingStatus, "not_done" | "eligible">;

export function isAwaitingAnswer(job: JobRead): boolean {
  return job.acceptance === "pending" && job.billingStatus !== "invoiced";
}

/** Returns why `job` cannot be edited, reopened or deleted, or null when it can. */
export function getLockReason({ billingStatus }: JobRead): LockReason | null {
  return billingStatus === "not_done" || billingStatus === "eligible" ? null : billingStatus;
}
