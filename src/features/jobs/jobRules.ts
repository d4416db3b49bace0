import type { JobAcceptance, JobRead } from "@/shared/api/schema.generated";

const LOCK_REASONS = ["requested", "approved", "invoiced"] as const;

export type LockReason = (typeof LOCK_REASONS)[number];

/** Returns why `job` cannot be edited, reopened or deleted, or null when it can. */
export function getLockReason({ billingStatus }: JobRead): LockReason | null {
  return LOCK_REASONS.find((lockReason) => lockReason === billingStatus) ?? null;
}

export type JobStep = JobAcceptance | LockReason;

/** Returns `job.acceptance`, or null for an unanswered job that needs no answer. */
export function getAcceptanceStep(job: JobRead): JobAcceptance | null {
  return job.acceptance === "pending" && !job.isAwaitingAnswer ? null : job.acceptance;
}

/** Returns the furthest step that `job` has reached, preceded by its rejection if it has one. */
export function listTaggedSteps(job: JobRead): JobStep[] {
  const acceptanceStep = getAcceptanceStep(job);
  const billingStep = getLockReason(job);
  if (billingStep) return acceptanceStep === "rejected" ? ["rejected", billingStep] : [billingStep];
  return acceptanceStep ? [acceptanceStep] : [];
}
