import type { TFunction } from "i18next";

import type { UninvoicedJobRead } from "@/shared/api/schema.generated";

import { countOmittedApprovedJobs, listObjections, type Objection } from "./checklistRules";

function describeObjection(
  t: TFunction,
  jobs: readonly UninvoicedJobRead[],
  objection: Objection,
): string[] {
  const count = jobs.filter((job) => listObjections(job).includes(objection)).length;
  return count > 0 ? [t(`billing.objections.${objection}.warning`, { count })] : [];
}

/** Asking again is the normal step after an earlier request, so only a rejected job is unusual. */
export function listRequestWarnings(
  t: TFunction,
  selectedJobs: readonly UninvoicedJobRead[],
): string[] {
  return describeObjection(t, selectedJobs, "jobRejected");
}

/** Lists what the provider should know before invoicing `selectedJobs` out of `jobs`. */
export function listInvoiceWarnings(
  t: TFunction,
  jobs: readonly UninvoicedJobRead[],
  selectedJobs: readonly UninvoicedJobRead[],
): string[] {
  const omittedCount = countOmittedApprovedJobs(jobs, selectedJobs);
  return [
    ...describeObjection(t, selectedJobs, "jobRejected"),
    ...describeObjection(t, selectedJobs, "requestRejected"),
    ...describeObjection(t, selectedJobs, "deferred"),
    ...(omittedCount > 0 ? [t("billing.checklist.omittedJobs", { count: omittedCount })] : []),
  ];
}
