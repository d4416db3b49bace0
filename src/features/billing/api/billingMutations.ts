import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/shared/api/ApiError";
import { unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type {
  BillingRequestApproval,
  BillingRequestCancellation,
  BillingRequestCreate,
  BillingRequestRead,
  BillingRequestRejection,
} from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { showToast } from "@/shared/ui";

type RequestMutation<Body> = UseMutationResult<BillingRequestRead, Error, Body>;

/**
 * Returns a function that caches a changed request and confirms the change. It belongs to the
 * mutation, not to the `mutate` call, because the new state unmounts the control that caused it.
 */
function useApplyChange(): (request: BillingRequestRead, message: string) => void {
  const queryClient = useQueryClient();

  return (request, message) => {
    queryClient.setQueryData(queryKeys.billingRequest(request.id), request);
    showToast({ message });
  };
}

export function useCreateRequestMutation(projectId: string): RequestMutation<BillingRequestCreate> {
  const api = useApiClient();

  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.POST("/projects/{project_id}/billing-requests", {
          params: { path: { project_id: projectId } },
          body,
        }),
      ),
  });
}

export function useApproveRequestMutation(
  requestId: string,
): RequestMutation<BillingRequestApproval> {
  const { t } = useTranslation();
  const api = useApiClient();
  const applyChange = useApplyChange();
  const params = { path: { request_id: requestId } };

  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(api.POST("/billing-requests/{request_id}/approve", { params, body })),
    onSuccess: (request) =>
      applyChange(request, t("billing.answer.done", { name: request.owner.displayName })),
  });
}

export function useRejectRequestMutation(
  requestId: string,
): RequestMutation<BillingRequestRejection> {
  const { t } = useTranslation();
  const api = useApiClient();
  const applyChange = useApplyChange();
  const params = { path: { request_id: requestId } };

  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(api.POST("/billing-requests/{request_id}/reject", { params, body })),
    onSuccess: (request) =>
      applyChange(request, t("billing.answer.done", { name: request.owner.displayName })),
  });
}

export function useCancelRequestMutation(
  requestId: string,
): RequestMutation<BillingRequestCancellation> {
  const { t } = useTranslation();
  const api = useApiClient();
  const applyChange = useApplyChange();
  const params = { path: { request_id: requestId } };

  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(api.POST("/billing-requests/{request_id}/cancel", { params, body })),
    onSuccess: (request) => applyChange(request, t("billing.cancel.done")),
  });
}

export function useRemindRequestMutation(requestId: string): RequestMutation<void> {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const api = useApiClient();
  const applyChange = useApplyChange();
  const params = { path: { request_id: requestId } };

  return useMutation({
    mutationFn: () => unwrapResponse(api.POST("/billing-requests/{request_id}/remind", { params })),
    meta: { handledErrorCodes: ["rate_limited"] },
    onSuccess: (request) => applyChange(request, t("billing.remind.done")),
    onError: (error) => {
      if (error instanceof ApiError && error.code === "rate_limited") {
        const duration = formatDuration(error.retryAfterSeconds ?? 0);
        showToast({ message: t("billing.remind.tooSoon", { duration }) });
      }
    },
  });
}
