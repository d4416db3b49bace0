import { type FormikHelpers, type FormikProps, useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { toFormikValidate } from "zod-formik-adapter";

import { hasErrorCode } from "@/shared/api/ApiError";
import type { MemberRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";
import { showToast } from "@/shared/ui";

import { INVITE_FIELD_ERROR_CODES, useInviteMemberMutation } from "./api/memberMutations";
import { getInviteErrorMessage, getInviteResultMessage } from "./inviteMessages";
import { buildInviteSchema, type InviteFormValues } from "./inviteSchema";

interface InviteForm {
  formik: FormikProps<InviteFormValues>;
  isSending: boolean;
}

export function useInviteForm(projectId: string, members: MemberRead[]): InviteForm {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const inviteMutation = useInviteMemberMutation(projectId);
  const schema = buildInviteSchema(t, currentUser.email, members);

  function sendInvite(values: InviteFormValues, form: FormikHelpers<InviteFormValues>): void {
    if (inviteMutation.isPending) return;
    inviteMutation.mutate(schema.parse(values).email, {
      onSuccess: (member) => {
        Keyboard.dismiss();
        form.resetForm();
        showToast({ message: getInviteResultMessage(member) });
      },
      onError: (error) => {
        if (hasErrorCode(error, ...INVITE_FIELD_ERROR_CODES)) {
          form.setFieldError("email", getInviteErrorMessage(error));
        }
      },
    });
  }

  const formik = useFormik({
    initialValues: { email: "" },
    validate: toFormikValidate(schema),
    // Validating on blur would erase the server's refusal although the address is unchanged.
    validateOnBlur: false,
    onSubmit: sendInvite,
  });

  return { formik, isSending: inviteMutation.isPending };
}
