// Answers and cancels through the real API.
import { unwrapResponse } from "@/shared/api/client";
import type { BillingRequestRead } from "@/shared/api/schema.generated";

import type { Account } from "./api";

export function rejectBillingRequest(
  customer: Account,
  request: BillingRequestRead,
  reason?: string,
) {
  const params = { path: { request_id: request.id } };
  return unwrapResponse(
    customer.api.POST("/billing-requests/{request_id}/reject", { params, body: { reason } }),
  );
}

export function cancelBillingRequest(provider: Account, request: BillingRequestRead) {
  const params = { path: { request_id: request.id } };
  return unwrapResponse(provider.api.POST("/billing-requests/{request_id}/cancel", { params }));
}
