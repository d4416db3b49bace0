import { noop } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { delay, HttpResponse } from "msw";

import { buildUser } from "@test/factories";
import { API_URL, buildErrorResponse, http, server } from "@test/server";

import { createApiClient, REQUEST_TIMEOUT_MS, unwrapResponse } from "./client";
import { setServerReachable, useIsServerReachable } from "./useIsServerReachable";

function fetchCurrentUser(options: { token?: string; signal?: AbortSignal } = {}) {
  return unwrapResponse(createApiClient({ apiUrl: API_URL, ...options }).GET("/me"));
}

function mockResponse(mockedResponse: Response) {
  server.use(http.get("/me", ({ response }) => response.untyped(mockedResponse)));
}

it("sends the token in the Authorization header", async () => {
  const recordHeader = jest.fn();
  server.use(
    http.get("/me", ({ request, response }) => {
      recordHeader(request.headers.get("Authorization"));
      return response(200).json(buildUser());
    }),
  );

  await fetchCurrentUser({ token: "abc" });

  expect(recordHeader).toHaveBeenCalledWith("Bearer abc");
});

it("throws the server's error code and Retry-After", async () => {
  mockResponse(buildErrorResponse(429, "rate_limited", { "Retry-After": "60" }));

  await expect(fetchCurrentUser()).rejects.toMatchObject({
    code: "rate_limited",
    retryAfterSeconds: 60,
  });
});

it.each([
  [413, "payload_too_large"],
  [429, "rate_limited"],
  [500, "internal_error"],
  [502, "network_error"],
])("classifies a plain-text %i response as %s", async (status, code) => {
  mockResponse(HttpResponse.text("Refused by the proxy", { status }));

  await expect(fetchCurrentUser()).rejects.toMatchObject({ code });
});

it("throws network_error when the request times out", async () => {
  server.use(http.get("/me", () => delay(500)));
  const shortTimeoutSignal = AbortSignal.timeout(10);
  const createTimeout = jest.spyOn(AbortSignal, "timeout").mockReturnValueOnce(shortTimeoutSignal);

  await expect(fetchCurrentUser()).rejects.toMatchObject({ code: "network_error" });
  expect(createTimeout).toHaveBeenCalledWith(REQUEST_TIMEOUT_MS);
});

it("discards a response that arrives after the client's signal is aborted", async () => {
  const abortController = new AbortController();
  server.use(http.get("/me", () => abortController.abort()));

  await expect(fetchCurrentUser({ signal: abortController.signal })).rejects.toMatchObject({
    code: "network_error",
  });
});

it.each([
  { outcome: "no response", response: HttpResponse.error(), expected: false },
  { outcome: "a proxy's 502", response: HttpResponse.text("", { status: 502 }), expected: false },
  { outcome: "a refusal", response: buildErrorResponse(403, "forbidden"), expected: true },
  { outcome: "a success", response: HttpResponse.json(buildUser()), expected: true },
])("reports reachable=$expected after $outcome", async ({ response, expected }) => {
  setServerReachable(!expected);
  mockResponse(response);

  await fetchCurrentUser().catch(noop);

  expect(renderHook(useIsServerReachable).result.current).toBe(expected);
});
