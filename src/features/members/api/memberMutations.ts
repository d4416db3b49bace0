import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type ApiErrorCode, hasErrorCode, isFirstNetworkError } from "@/shared/api/ApiError";
import { type ApiClient, unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type { MemberRead, MemberUpdate } from "@/shared/api/schema.generated";
import { sendDeletion } from "@/shared/api/sendDeletion";
import { useApiClient } from "@/shared/api/useApiClient";
import { showToast } from "@/shared/ui";

import { fetchMembers } from "./memberQueries";
import { getRemovalTextKey } from "../memberDisplay";

/** The refusals that the invite form shows under its email field. */
export const INVITE_FIELD_ERROR_CODES: ApiErrorCode[] = [
  "already_member",
  "member_limit_reached",
  "rate_limited",
  "validation_failed",
];

function upsertCachedMember(queryClient: QueryClient, savedMember: MemberRead): void {
  queryClient.setQueryData<MemberRead[]>(
    queryKeys.members(savedMember.projectId),
    (members = []) => {
      const isCached = members.some(({ id }) => id === savedMember.id);
      if (!isCached) return [...members, savedMember];
      return members.map((member) => (member.id === savedMember.id ? savedMember : member));
    },
  );
}

function removeCachedMember(queryClient: QueryClient, removedMember: MemberRead): void {
  queryClient.setQueryData<MemberRead[]>(queryKeys.members(removedMember.projectId), (members) =>
    members?.filter(({ id }) => id !== removedMember.id),
  );
}

/** Succeeds if `email` is already a member, which an earlier call without a response can cause. */
async function inviteIfAbsent(
  api: ApiClient,
  projectId: string,
  email: string,
): Promise<MemberRead> {
  const params = { path: { project_id: projectId } };
  try {
    return await unwrapResponse(
      api.POST("/projects/{project_id}/members", { params, body: { email } }),
    );
  } catch (error) {
    if (!hasErrorCode(error, "already_member")) throw error;
    const members = await fetchMembers(api, projectId);
    const existingMember = members.find((member) => member.email === email);
    if (!existingMember) throw error;
    return existingMember;
  }
}

/** Takes the email address. An SMTP failure is a success whose member has `inviteFailed`. */
export function useInviteMemberMutation(
  projectId: string,
): UseMutationResult<MemberRead, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (email) => inviteIfAbsent(api, projectId, email),
    retry: isFirstNetworkError,
    retryDelay: 0,
    onSuccess: (member) => upsertCachedMember(queryClient, member),
    meta: { handledErrorCodes: INVITE_FIELD_ERROR_CODES },
  });
}

/** The caller shows `rate_limited`. */
export function useResendInviteMutation(
  memberId: string,
): UseMutationResult<MemberRead, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { member_id: memberId } };

  return useMutation({
    mutationFn: () => unwrapResponse(api.POST("/members/{member_id}/resend-invite", { params })),
    onSuccess: (member) => upsertCachedMember(queryClient, member),
    meta: { handledErrorCodes: ["rate_limited"] },
  });
}

export function useUpdateMemberMutation(
  memberId: string,
): UseMutationResult<MemberRead, Error, MemberUpdate> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { member_id: memberId } };

  return useMutation({
    // Mutations of one scope run in series, so the last tap on a switch is the last one stored.
    scope: { id: memberId },
    mutationFn: (body) => unwrapResponse(api.PATCH("/members/{member_id}", { params, body })),
    onSuccess: (member) => upsertCachedMember(queryClient, member),
  });
}

export function useRemoveMemberMutation(member: MemberRead): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { member_id: member.id } };

  return useMutation({
    mutationFn: () => sendDeletion(() => api.DELETE("/members/{member_id}", { params })),
    onSuccess: () => {
      removeCachedMember(queryClient, member);
      showToast({ message: t(`${getRemovalTextKey(member)}.done`) });
    },
  });
}
