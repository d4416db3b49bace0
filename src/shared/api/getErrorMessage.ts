import { onlineManager } from "@tanstack/react-query";

import { FORMATTERS } from "@/shared/i18n/formatters";
import { i18n } from "@/shared/i18n/i18n";
import { toSupportedLanguage } from "@/shared/i18n/language";

import { ApiError, type ApiErrorCode } from "./ApiError";

export function getErrorCodeMessage(code: ApiErrorCode): string {
  // A newer server can send a code that this build has no text for.
  return i18n.t([`errors.codes.${code}`, "errors.codes.internal_error"]);
}

/** Returns the text that the user sees for `error`, in the current language. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t("errors.crashTitle");
  if (error.code === "network_error" && !onlineManager.isOnline()) {
    return i18n.t("ui.connectionRequired");
  }
  if (error.code === "rate_limited" && error.retryAfterSeconds) {
    const { formatDuration } = FORMATTERS[toSupportedLanguage(i18n.language)];
    return i18n.t("errors.rateLimitedFor", { duration: formatDuration(error.retryAfterSeconds) });
  }
  return getErrorCodeMessage(error.code);
}
