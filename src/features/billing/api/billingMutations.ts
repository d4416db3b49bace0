import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useTranslation } from "react-i18next";

import { buildJobReferences } from "@/features/invoices/jobReferences";
import { ApiError, hasErrorCode, isFirstNetworkError } from "@/shared/api/ApiError";
import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import { getErrorMessage } from "@/shared/api/getErrorMessage";
import { queryKeys } from "@/shared/api/queryKeys";
import type {
  BillingRequestLineRead,
  BillingRequestRead,
  BillingRequestState,
  UninvoicedJobRead,
} from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useCurrentUser } from "@/shared/session/useSession";
import { showToast } from "@/shared/ui";

import { useShareRequestMutation } from "./sharingMutations";
import { deleteAnswerDraft } from "../answerDrafts";

export interface NewRequest {
  /** Every retry sends the same id. */
  id: string;
  projectId: string;
  jobs: readonly UninvoicedJobRead[];
}

export interface RequestAnswer {
  /** The state that the answer gives the request. */
  state: "accepted" | "modified" | "rejected";
  /** The approved lines as the customer saw them, or all lines for a rejection. */
  lines: readonly BillingRequestLineRead[];
  reason?: string;
}

type RequestMutation<Variables> = UseMutationResult<BillingRequestRead, Error, Variables>;

export function createRequest(
  api: ApiClient,
  { id, projectId, jobs }: NewRequest,
): Promise<BillingRequestRead> {
  return unwrapResponse(
    api.POST("/projects/{project_id}/billing-requests", {
      params: { path: { project_id: projectId } },
      body: { id, ...buildJobReferences(jobs) },
    }),
  );
}

function answerRequest(
  api: ApiClient,
  requestId: string,
  { state, lines, reason }: RequestAnswer,
): Promise<BillingRequestRead> {
  const params = { path: { request_id: requestId } };
  if (state === "rejected") {
    return unwrapResponse(
      api.POST("/billing-requests/{request_id}/reject", { params, body: { reason } }),
    );
  }
  const jobs = lines.map((line) => ({ id: line.jobId, version: line.jobVersion }));
  const body = { ...buildJobReferences(jobs), reason };
  return unwrapResponse(api.POST("/billing-requests/{request_id}/approve", { params, body }));
}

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

export function useCreateRequestMutation(): RequestMutation<NewRequest> {
  const api = useApiClient();
  return useMutation({ mutationFn: (newRequest) => createRequest(api, newRequest) });
}

export function useAnswerRequestMutation(requestId: string): RequestMutation<RequestAnswer> {
  const { t } = useTranslation();
  const api = useApiClient();
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();
  const applyChange = useApplyChange();

  // After a lost response, the answer that conflicts with a changed retry is the user's own.
  async function reportClosedRequest(error: Error): Promise<void> {
    const queryKey = queryKeys.billingRequest(requestId);
    await queryClient.refetchQueries({ queryKey });
    const answeredBy = queryClient.getQueryData<BillingRequestRead>(queryKey)?.answeredBy;
    const isOwnAnswer = answeredBy?.id === currentUser.id;
    showToast({ message: isOwnAnswer ? t("billing.answer.alreadySent") : getErrorMessage(error) });
  }

  return useMutation({
    mutationFn: (answer) => answerRequest(api, requestId, answer),
    retry: isFirstNetworkError,
    meta: { handledErrorCodes: ["invalid_state"] },
    onSuccess: (request) => {
      deleteAnswerDraft(requestId);
      if (request.approvedJobIds !== null) void notificationAsync(NotificationFeedbackType.Success);
      applyChange(request, t("billing.answer.done", { name: request.owner.displayName }));
    },
    onError: (error) => {
      if (hasErrorCode(error, "invalid_state")) void reportClosedRequest(error);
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
    retry: isFirstNetworkError,
    onSuccess: (request) => applyChange(request, t("billing.cancel.done")),
  });
}

export function useRemindRequestMutation(request: BillingRequestRead): RequestMutation<void> {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const api = useApiClient();
  const applyChange = useApplyChange();
  const shareMutation = useShareRequestMutation(request);
  const params = { path: { request_id: request.id } };

  function offerSharing(message: string): void {
    showToast({
      message,
      action: { label: t("billing.share.action"), onPress: shareMutation.mutate },
    });
  }

  return useMutation({
    mutationFn: () => unwrapResponse(api.POST("/billing-requests/{request_id}/remind", { params })),
    meta: { handledErrorCodes: ["rate_limited", "no_recipient"] },
    onSuccess: (remindedRequest) => {
      const isInvite = remindedRequest.approverStatus === "invited";
      applyChange(
        remindedRequest,
        t(isInvite ? "billing.remind.inviteResent" : "billing.remind.done"),
      );
    },
    onError: (error) => {
      if (hasErrorCode(error, "no_recipient")) offerSharing(t("billing.remind.noRecipient"));
      if (error instanceof ApiError && error.code === "rate_limited") {
        const duration = formatDuration(error.retryAfterSeconds ?? 0);
        offerSharing(t("billing.remind.tooSoon", { duration }));
      }
    },
  });
}
