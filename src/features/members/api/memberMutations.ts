import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

import type { ApiErrorCode } from "@/shared/api/ApiError";
import { unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type { MemberRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";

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

/** Takes the email address. An SMTP failure is a success whose member has `inviteFailed`. */
export function useInviteMemberMutation(
  projectId: string,
): UseMutationResult<MemberRead, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { project_id: projectId } };

  return useMutation({
    mutationFn: (email) =>
      unwrapResponse(api.POST("/projects/{project_id}/members", { params, body: { email } })),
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

export function useSetMemberNotificationsMutation(
  memberId: string,
): UseMutationResult<MemberRead, Error, boolean> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { member_id: memberId } };

  return useMutation({
    // Mutations of one scope run in series, so the last tap on the switch is the last one stored.
    scope: { id: memberId },
    mutationFn: (notificationsEnabled) =>
      unwrapResponse(api.PATCH("/members/{member_id}", { params, body: { notificationsEnabled } })),
    onSuccess: (member) => upsertCachedMember(queryClient, member),
  });
}

export function useRemoveMemberMutation(member: MemberRead): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { member_id: member.id } };

  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE("/members/{member_id}", { params })),
    onSuccess: () => removeCachedMember(queryClient, member),
  });
}
