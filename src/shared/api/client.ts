import createClient, { type Client } from "openapi-fetch";

import { ApiError, type ApiErrorCode, hasErrorCode } from "./ApiError";
import type { ErrorResponse, paths } from "./schema.generated";
import { setServerReachable } from "./useIsServerReachable";

export const REQUEST_TIMEOUT_MS = 15_000;

const ERROR_CODE_BY_PROXY_STATUS: Record<number, ApiErrorCode> = {
  413: "payload_too_large",
  429: "rate_limited",
  502: "network_error",
  503: "network_error",
  504: "network_error",
};

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Aborts every call of this client, running or future. */
  signal?: AbortSignal;
}

export interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function buildAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient({ apiUrl, token, signal }: ApiClientOptions): ApiClient {
  async function fetchWithTimeout(request: Request): Promise<Response> {
    const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    try {
      return await fetch(request, {
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
    } catch (error) {
      if (!signal?.aborted) setServerReachable(false);
      throw error;
    }
  }

  return createClient<paths>({
    baseUrl: apiUrl,
    headers: token ? buildAuthorizationHeaders(token) : {},
    fetch: fetchWithTimeout,
  });
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

/** Builds the error of a refused call. A proxy's plain-text `body` is classified by `status`. */
export function buildApiError(status: number, body: unknown, retryAfter?: string | null): ApiError {
  if (isErrorResponse(body)) {
    return new ApiError(body.code, body.message, {
      retryAfterSeconds: retryAfter ? Number(retryAfter) : null,
      remainingAttempts: body.remainingAttempts,
    });
  }
  const code = ERROR_CODE_BY_PROXY_STATUS[status] ?? "internal_error";
  return new ApiError(code, `Response with status=${status} has no error code`);
}

/** Returns the body of a successful call. Throws `ApiError` for every failure. */
export async function unwrapResponse<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new ApiError("network_error", `Request got no response: ${String(cause)}`);
  });
  if (!response.ok) {
    const apiError = buildApiError(response.status, error, response.headers.get("Retry-After"));
    setServerReachable(!hasErrorCode(apiError, "network_error", "database_unavailable"));
    throw apiError;
  }
  setServerReachable(true);
  // openapi-fetch's result type does not narrow on `response.ok`.
  return data as Data;
}
