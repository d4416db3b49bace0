import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";

/** "deferred": the customer unchecked it. "omitted": approved, but left out of the invoice. */
export type LineOutcome = "included" | "deferred" | "omitted";

export function isReadyToInvoice({ state }: BillingRequestRead): boolean {
  return state === "accepted" || state === "modified";
}

export function getLineOutcome(
  request: BillingRequestRead,
  line: BillingRequestLineRead,
): LineOutcome {
  if (request.approvedJobIds === null) return "included";
  if (!request.approvedJobIds.includes(line.jobId)) return "deferred";
  // A cancelled request holds no job, and still shows what was approved.
  if (request.state === "cancelled") return "included";
  return request.heldJobIds.includes(line.jobId) ? "included" : "omitted";
}

export function getIncludedLines(request: BillingRequestRead): BillingRequestLineRead[] {
  return request.lines.filter((line) => getLineOutcome(request, line) === "included");
}
