import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import { recoverLostResponse } from "@/shared/api/recoverLostResponse";
import type { BillingRequestRead, BillingRequestState } from "@/shared/api/schema.generated";

export interface RequestAnswer {
  requestId: string;
  /** Null rejects the request. */
  approvedJobIds: string[] | null;
  reason: string;
}

export function fetchRequest(api: ApiClient, requestId: string): Promise<BillingRequestRead> {
  const params = { path: { request_id: requestId } };
  return unwrapResponse(api.GET("/billing-requests/{request_id}", { params }));
}

function postAnswer(
  api: ApiClient,
  { requestId, approvedJobIds, reason }: RequestAnswer,
): Promise<BillingRequestRead> {
  const params = { path: { request_id: requestId } };
  if (approvedJobIds === null) {
    return unwrapResponse(
      api.POST("/billing-requests/{request_id}/reject", { params, body: { reason } }),
    );
  }
  const body = { jobIds: approvedJobIds, reason };
  return unwrapResponse(api.POST("/billing-requests/{request_id}/approve", { params, body }));
}

function hasSameApprovedJobs(request: BillingRequestRead, answer: RequestAnswer): boolean {
  const storedIds = request.approvedJobIds ?? [];
  const sentIds = answer.approvedJobIds ?? [];
  return storedIds.length === sentIds.length && sentIds.every((id) => storedIds.includes(id));
}

export function answerRequest(
  api: ApiClient,
  userId: string,
  answer: RequestAnswer,
): Promise<BillingRequestRead> {
  return recoverLostResponse(postAnswer(api, answer), async () => {
    const request = await fetchRequest(api, answer.requestId);
    const isOwnAnswer = request.answeredBy?.id === userId && hasSameApprovedJobs(request, answer);
    return isOwnAnswer ? request : null;
  });
}

export function cancelRequest(
  api: ApiClient,
  requestId: string,
  expectedState: BillingRequestState,
): Promise<BillingRequestRead> {
  const params = { path: { request_id: requestId } };
  const body = { expectedState };
  const call = api.POST("/billing-requests/{request_id}/cancel", { params, body });
  return recoverLostResponse(unwrapResponse(call), async () => {
    const request = await fetchRequest(api, requestId);
    return request.state === "cancelled" ? request : null;
  });
}
