import { ApiError, hasErrorCode } from "@/shared/api/ApiError";
import { getErrorMessage } from "@/shared/api/getErrorMessage";
import type { MemberRead } from "@/shared/api/schema.generated";
import { FORMATTERS } from "@/shared/i18n/formatters";
import { i18n } from "@/shared/i18n/i18n";
import { toSupportedLanguage } from "@/shared/i18n/language";

export function getInviteResultMessage(member: MemberRead): string {
  if (!member.inviteFailed) return i18n.t("members.invite.sent");
  const isRefused = member.inviteFailure === "recipient_refused";
  return i18n.t(isRefused ? "members.invite.addressRefused" : "members.invite.failed");
}

function getDailyLimitMessage(retryAfterSeconds: number | null): string {
  if (retryAfterSeconds === null) return i18n.t("members.invite.dailyLimit");
  const { formatDuration } = FORMATTERS[toSupportedLanguage(i18n.language)];
  return i18n.t("members.invite.dailyLimitFor", { duration: formatDuration(retryAfterSeconds) });
}

/** Like `getErrorMessage`, with specific texts for the codes whose general text is too vague. */
export function getInviteErrorMessage(error: Error): string {
  if (error instanceof ApiError && error.code === "rate_limited") {
    return getDailyLimitMessage(error.retryAfterSeconds);
  }
  if (hasErrorCode(error, "validation_failed")) return i18n.t("validation.invalidEmail");
  return getErrorMessage(error);
}
