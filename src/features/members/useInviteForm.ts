import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { hasErrorCode, isTransientError } from "@/shared/api/ApiError";
import type { MemberRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";
import { showToast, type SubmitForm, useSubmitForm } from "@/shared/ui";

import { INVITE_FIELD_ERROR_CODES, useInviteMemberMutation } from "./api/memberMutations";
import { getInviteErrorMessage, getInviteResultMessage } from "./inviteMessages";
import { buildInviteSchema, type InviteFormValues } from "./inviteSchema";

export function useInviteForm(
  projectId: string,
  members: MemberRead[],
): SubmitForm<InviteFormValues> {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const inviteMutation = useInviteMemberMutation(projectId);
  // An invite whose response was lost can be listed already, which must not refuse its Retry.
  const unconfirmedEmail = isTransientError(inviteMutation.error) ? inviteMutation.variables : null;
  const otherMembers = members.filter(({ email }) => email !== unconfirmedEmail);

  async function sendInvite({ email }: InviteFormValues): Promise<void> {
    const member = await inviteMutation.mutateAsync(email);
    Keyboard.dismiss();
    form.resetForm();
    showToast({ message: getInviteResultMessage(member) });
  }

  const form = useSubmitForm({
    initialValues: { email: "" },
    schema: buildInviteSchema(t, currentUser.email, otherMembers),
    onSubmit: sendInvite,
    getFieldErrors: (error) =>
      hasErrorCode(error, ...INVITE_FIELD_ERROR_CODES)
        ? { email: getInviteErrorMessage(error) }
        : undefined,
  });
  return form;
}
