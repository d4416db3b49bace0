import { getErrorCodeMessage } from "@/shared/api/getErrorMessage";
import { i18n } from "@/shared/i18n/i18n";

import type { VisibleQueueItem } from "./queueItems";

/** Returns the text that tells the user why the server refused `item`. */
export function getRefusalReason({ errorCode }: VisibleQueueItem): string {
  if (errorCode === "not_found") return i18n.t("outbox.reasons.jobDeleted");
  if (errorCode === "membership_removed") return i18n.t("outbox.reasons.membershipRemoved");
  return getErrorCodeMessage(errorCode ?? "internal_error");
}
