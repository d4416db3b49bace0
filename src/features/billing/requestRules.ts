import type { VatDisplay } from "@/features/invoices/totalText";
import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";
import { isVatExempt } from "@/shared/utils/vat";

/** "deferred": the customer unchecked it. "omitted": approved, but left out of the invoice. */
export type LineOutcome = "included" | "deferred" | "omitted";

/** How a line differs from what was agreed. "changed": edited after it was accepted. */
type LineFlag = "rejected" | "changed";

export function isReadyToInvoice({ state }: BillingRequestRead): boolean {
  return state === "accepted" || state === "modified";
}

export function isUnanswerable({ state, approverStatus }: BillingRequestRead): boolean {
  return state === "pending" && approverStatus === "none";
}

/** Counts the approved jobs that lost their approval when an invoice left them out. */
export function countOmittedJobs({ approvedJobCount, total }: BillingRequestRead): number {
  return approvedJobCount === null ? 0 : approvedJobCount - total.jobCount;
}

/** A customer pays the gross amount, and a provider enters the net one in the invoicing software. */
export function getVatDisplay({ role, vatRate }: BillingRequestRead): VatDisplay {
  return { vatRate, figure: role === "customer" ? "gross" : "net" };
}

/** VAT is rounded per request, so a sum over several projects is only shown net, or as exempt. */
export function getCombinedVatDisplay(projects: readonly { vatRate: string | null }[]): VatDisplay {
  const isExempt = projects.length > 0 && projects.every(({ vatRate }) => isVatExempt(vatRate));
  return { vatRate: isExempt ? "0.00" : null };
}

export function getLineFlag({ lastAnswer, acceptance }: BillingRequestLineRead): LineFlag | null {
  if (lastAnswer === "rejected") return "rejected";
  return lastAnswer === "accepted" && acceptance === "pending" ? "changed" : null;
}

export function isFlagged(line: BillingRequestLineRead): boolean {
  return getLineFlag(line) !== null;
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
