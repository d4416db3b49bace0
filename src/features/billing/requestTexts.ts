import type { TFunction } from "i18next";

import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";
import type { Tone } from "@/shared/theme";
import type { IconName } from "@/shared/ui";
import { type ActorKey, getActorKey } from "@/shared/utils/actors";

import { countOmittedJobs, isReadyToInvoice, isUnanswerable } from "./requestRules";
import { STATE_APPEARANCE, UNANSWERABLE_APPEARANCE } from "./stateAppearance";

interface RequestStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

/** "3 jobs", or "2 of 3 jobs" for a part of them. */
export function describeJobCount(t: TFunction, count: number, totalCount: number): string {
  if (count === totalCount) return t("common.jobCount", { count });
  return t("billing.request.partialJobCount", { count, totalCount });
}

/** Selects the texts below `billing.lastAnswer` that name who last answered the line's job. */
export function getAnswererKey(
  { lastAnsweredBy }: BillingRequestLineRead,
  currentUserId: string,
): ActorKey | "byUnknown" {
  return lastAnsweredBy === null ? "byUnknown" : getActorKey(lastAnsweredBy, currentUserId);
}

function describePendingRequest(
  t: TFunction,
  { role, approverStatus }: BillingRequestRead,
): string {
  if (approverStatus === "none") return t(`billing.noApprover.descriptions.${role}`);
  if (role === "customer") return t("billing.request.descriptions.cannotApprove");
  if (approverStatus === "invited") return t("billing.request.descriptions.onlyInvited");
  return t("billing.request.descriptions.pending");
}

function describeRequest(t: TFunction, request: BillingRequestRead): string {
  if (request.state === "pending") return describePendingRequest(t, request);
  const omittedCount = countOmittedJobs(request);
  if (isReadyToInvoice(request) && omittedCount > 0) {
    return t("billing.request.descriptions.omitted", { count: omittedCount });
  }
  return t(`billing.request.descriptions.${request.state}`, { number: request.invoiceNumber });
}

export function getRequestStatus(t: TFunction, request: BillingRequestRead): RequestStatus {
  const description = describeRequest(t, request);
  if (isUnanswerable(request)) {
    return { ...UNANSWERABLE_APPEARANCE, title: t("billing.noApprover.title"), description };
  }
  const title = t(`billing.request.titles.${request.state}`);
  return { ...STATE_APPEARANCE[request.state], title, description };
}
