import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/shared/api/ApiError";
import { unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type {
  BillingRequestCreate,
  BillingRequestRead,
  BillingRequestState,
} from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { showToast } from "@/shared/ui";

interface RequestAnswer {
  requestId: string;
  /** Null rejects the request. */
  approvedJobIds: string[] | null;
  reason: string;
}

type RequestMutation<Variables> = UseMutationResult<BillingRequestRead, Error, Variables>;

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

export function useAnswerRequestMutation(): RequestMutation<RequestAnswer> {
  const { t } = useTranslation();
  const api = useApiClient();
  const applyChange = useApplyChange();
  return useMutation({
    mutationFn: ({ requestId, approvedJobIds, reason }) => {
      const params = { path: { request_id: requestId } };
      if (approvedJobIds === null) {
        return unwrapResponse(
          api.POST("/billing-requests/{request_id}/reject", { params, body: { reason } }),
        );
      }
      const body = { jobIds: approvedJobIds, reason };
      return unwrapResponse(api.POST("/billing-requests/{request_id}/approve", { params, body }));
    },
    onSuccess: (request) => {
      if (request.approvedJobIds !== null) void notificationAsync(NotificationFeedbackType.Success);
      applyChange(request, t("billing.answer.done", { name: request.owner.displayName }));
    },
  });
}

export function useCancelRequestMutation(
  requestId: string,
): RequestMutation<{ expectedState: BillingRequestState }> {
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
