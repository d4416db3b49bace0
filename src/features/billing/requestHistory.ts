import type { TFunction } from "i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { getActorKey } from "@/shared/utils/actors";

export interface RequestEvent {
  kind: "sent" | "reminded" | "approved" | "rejected" | "cancelled";
  description: string;
  at: string;
  reason?: string | null;
}

function describeDecision(
  t: TFunction,
  request: BillingRequestRead,
  currentUserId: string,
): string {
  const actorKey = getActorKey(request.answeredBy, currentUserId);
  const name = request.answeredBy?.displayName ?? t("common.deletedUser");
  const { approvedJobCount: count, requestedJobCount: requestedCount } = request;
  if (count === null) return t(`billing.history.${actorKey}.rejected`, { name });
  return count === requestedCount
    ? t(`billing.history.${actorKey}.approvedAll`, { name, count })
    : t(`billing.history.${actorKey}.approvedSome`, { name, count, requestedCount });
}

/** Describes who answered an answered request, how, and whether from an email link. */
export function describeAnswer(
  t: TFunction,
  request: BillingRequestRead,
  currentUserId: string,
): string {
  const decision = describeDecision(t, request, currentUserId);
  if (request.answerChannel !== "email_link") return decision;
  return t(`billing.history.${getActorKey(request.answeredBy, currentUserId)}.fromEmail`, {
    decision,
  });
}

/** Lists what happened to a request, oldest first. */
export function listRequestEvents(
  t: TFunction,
  request: BillingRequestRead,
  currentUserId: string,
): RequestEvent[] {
  const providerKey = getActorKey(request.owner, currentUserId);
  const name = request.owner.displayName;
  const events: RequestEvent[] = [
    {
      kind: "sent",
      description: t(`billing.history.${providerKey}.sent`, { name }),
      at: request.createdAt,
    },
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
      description: describeAnswer(t, request, currentUserId),
      at: request.answeredAt,
      reason: request.reason,
    });
  }
  if (request.cancelledAt !== null) {
    events.push({
      kind: "cancelled",
      description: t(`billing.history.${providerKey}.cancelled`, { name }),
      at: request.cancelledAt,
    });
  }
  return events;
}
