import type { QueryClient } from "@tanstack/react-query";

import { i18n } from "@/shared/i18n/i18n";
import { showToast } from "@/shared/toast/toastStore";

import { ApiError, hasErrorCode, isGoneError, isTransientError } from "./ApiError";
import { getErrorMessage } from "./getErrorMessage";

export interface ErrorHandlerOptions {
  /** Aborted when the session ends. Errors after that are discarded. */
  signal?: AbortSignal;
  onUnauthenticated?: () => void;
  onUnexpectedError: (error: unknown) => void;
}

export interface FailedCall {
  error: unknown;
  /** Shows no toast, for example because the screen renders this error itself. */
  isSilent: boolean;
  retry: () => void;
}

function isStaleDataError(error: unknown): boolean {
  return (
    isGoneError(error) ||
    hasErrorCode(
      error,
      "version_conflict",
      "invalid_state",
      "job_locked",
      "job_not_eligible",
      "no_active_member",
      "approval_not_allowed",
      "no_recipient",
      "project_archived",
    )
  );
}

/** The one handler for every failed query and mutation. */
export function handleFailedCall(
  queryClient: QueryClient,
  options: ErrorHandlerOptions,
  { error, isSilent, retry }: FailedCall,
): void {
  if (options.signal?.aborted) return;
  if (!(error instanceof ApiError)) options.onUnexpectedError(error);

  if (hasErrorCode(error, "unauthenticated")) {
    options.onUnauthenticated?.();
    return;
  }
  if (isStaleDataError(error)) {
    // Refetching a query that is gone would fail again and re-enter this handler without end.
    void queryClient.invalidateQueries(
      { predicate: (query) => !isGoneError(query.state.error) },
      { cancelRefetch: false },
    );
  }

  if (isSilent) return;
  const retryAction = { label: i18n.t("common.retry"), onPress: retry };
  showToast({
    message: getErrorMessage(error),
    action: isTransientError(error) ? retryAction : undefined,
  });
}
