import type { ErrorCode } from "./schema.generated";

/**
 * The server's codes, plus `network_error` for a call that timed out or did not reach the API, and
 * `missing_file` for an upload whose file is no longer on the phone.
 */
export type ApiErrorCode = ErrorCode | "network_error" | "missing_file";

const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  "network_error",
  "internal_error",
  "database_unavailable",
  "mail_unavailable",
  "storage_unavailable",
];

type ApiErrorDetails = Partial<Pick<ApiError, "retryAfterSeconds" | "remainingAttempts">>;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | null;
  /** For `invalid_code`. At 0, only a new code can succeed. */
  readonly remainingAttempts: number | null;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
    this.remainingAttempts = details.remainingAttempts ?? null;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same call can succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_ERROR_CODES);
}

/** Whether the resource was deleted or the user lost access to it. */
export function isGoneError(error: unknown): boolean {
  return hasErrorCode(error, "not_found", "membership_removed");
}

/** The `retry` option of an idempotent mutation: repeating it once recovers a lost response. */
export function isFirstNetworkError(failureCount: number, error: Error): boolean {
  return failureCount === 0 && hasErrorCode(error, "network_error");
}
