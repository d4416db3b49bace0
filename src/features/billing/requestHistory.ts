import type { TFunction } from "i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";

export interface RequestEvent {
  kind: "sent" | "reminded" | "approved" | "rejected" | "cancelled";
  description: string;
  at: string;
  reason?: string | null;
}

/** Describes who answered an answered request, and how. */
export function describeAnswer(t: TFunction, request: BillingRequestRead): string {
  const name = request.answeredBy?.displayName ?? t("common.deletedUser");
  if (request.approvedJobIds === null) return t("billing.history.rejected", { name });

  const approvedCount = request.approvedJobIds.length;
  const requestedCount = request.lines.length;
  return approvedCount === requestedCount
    ? t("billing.history.approvedAll", { name, count: approvedCount })
    : t("billing.history.approvedSome", { name, approvedCount, requestedCount });
}

/** Lists what happened to a request, oldest first. */
export function listRequestEvents(t: TFunction, request: BillingRequestRead): RequestEvent[] {
  const name = request.owner.displayName;
  const events: RequestEvent[] = [
    { kind: "sent", description: t("billing.history.sent", { name }), at: request.createdAt },
  ];
  if (request.remindedAt !== null) {
    events.push({
      kind: "reminded",
      description: t("billing.history.reminded"),
      at: request.remindedAt,
    });
  }
  if (request.answeredAt !== null) {
    events.push({
      kind: request.approvedJobIds === null ? "rejected" : "approved",
      description: describeAnswer(t, request),
      at: request.answeredAt,
      reason: request.reason,
    });
  }
  if (request.cancelledAt !== null) {
    events.push({
      kind: "cancelled",
      description: t("billing.history.cancelled", { name }),
      at: request.cancelledAt,
    });
  }
  return events;
}
