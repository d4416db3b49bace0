import { hasErrorCode } from "@/shared/api/ApiError";
import { showToast } from "@/shared/ui";

import { useResendInviteMutation } from "./api/memberMutations";
import { getInviteErrorMessage, getInviteResultMessage } from "./inviteMessages";

interface ResendInviteAction {
  resendInvite: () => void;
  isResending: boolean;
}

export function useResendInvite(memberId: string): ResendInviteAction {
  const resendMutation = useResendInviteMutation(memberId);

  function resendInvite(): void {
    resendMutation.mutate(undefined, {
      onSuccess: (member) => showToast({ message: getInviteResultMessage(member) }),
      onError: (error) => {
        if (hasErrorCode(error, "rate_limited")) {
          showToast({ message: getInviteErrorMessage(error) });
        }
      },
    });
  }

  return { resendInvite, isResending: resendMutation.isPending };
}
