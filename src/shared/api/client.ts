import createClient, { type Client } from "openapi-fetch";

import { ApiError } from "./ApiError";
import type { ErrorResponse, paths } from "./schema.generated";

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Aborts every call of this client, running or future. */
  signal?: AbortSignal;
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function buildAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient({ apiUrl, token, signal }: ApiClientOptions): ApiClient {
  function fetchWithTimeout(request: Request): Promise<Response> {
    const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    return fetch(request, {
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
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
    return new ApiError(body.code, body.message, retryAfter ? Number(retryAfter) : null);
  }
  const code = status === 413 ? "payload_too_large" : "internal_error";
  return new ApiError(code, `Response with status=${status} has no error code`);
}

/** Returns the body of a successful call. Throws `ApiError` for every failure. */
export async function unwrapResponse<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new ApiError("network_error", `Request got no response: ${String(cause)}`);
  });
  if (!response.ok) {
    throw buildApiError(response.status, error, response.headers.get("Retry-After"));
  }
  // openapi-fetch's result type does not narrow on `response.ok`.
  return data as Data;
}
