import { HttpResponse } from "msw";
import { setupServer } from "msw/native";
import { createOpenApiHttp } from "openapi-msw";

import type { ErrorCode, ErrorResponse, paths } from "@/shared/api/schema.generated";
import { useProfileStore } from "@/shared/session/sessionStore";

import { buildPage, buildTotals, buildUser } from "./factories";

export const API_URL = "http://localhost:8000";

/** msw handlers typed by the OpenAPI file. */
export const http = createOpenApiHttp<paths>({ baseUrl: API_URL });

/** The defaults describe an empty account. A test adds its own handlers with `server.use`. */
export const server = setupServer(
  http.get("/me", ({ response }) =>
    response(200).json(useProfileStore.getState().user ?? buildUser()),
  ),
  http.post("/auth/logout", ({ response }) => response(204).empty()),
  http.put("/me/device", ({ response }) => response(204).empty()),
  http.get("/projects", ({ response }) => response(200).json([])),
  http.get("/totals", ({ response }) => response(200).json(buildTotals())),
  http.get("/jobs", ({ response }) => response(200).json(buildPage([]))),
  http.get("/jobs/{job_id}/events", ({ response }) => response(200).json([])),
  http.get("/jobs/{job_id}/comments", ({ response }) => response(200).json(buildPage([]))),
  http.get("/projects/{project_id}/members", ({ response }) => response(200).json([])),
  http.get("/billing-requests", ({ response }) => response(200).json(buildPage([]))),
  http.get("/billing-requests/waiting", ({ response }) =>
    response(200).json({
      requestCount: 0,
      projectCount: 0,
      amount: "0.00",
      grossAmount: null,
      oldestRequests: [],
    }),
  ),
  http.get("/invoices/monthly-totals", ({ response }) => response(200).json([])),
  http.get("/invoices/last-linked", ({ response }) =>
    response(200).json({ externalNumber: null, invoiceDate: null }),
  ),
  http.get("/eligible-projects", ({ response }) => response(200).json([])),
  http.get("/invoices", ({ response }) => response(200).json(buildPage([]))),
  http.get("/notifications", ({ response }) =>
    response(200).json({ ...buildPage([]), unreadCount: 0 }),
  ),
  http.post("/notifications/read", ({ response }) => response(204).empty()),
);

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  headers?: HeadersInit,
): HttpResponse<ErrorResponse> {
  return HttpResponse.json({ code, message: `Refused with code=${code}` }, { status, headers });
}
