import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MemberRead } from "@/shared/api/schema.generated";
import { AppButton, ConnectionHint, ContentCard, Form, FormikField } from "@/shared/ui";

import { useInviteForm } from "../useInviteForm";

interface InviteCardProps {
  projectId: string;
  members: MemberRead[];
}

export function InviteCard({ projectId, members }: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const form = useInviteForm(projectId, members);

  return (
    <ContentCard>
      <Form form={form}>
        <FormikField
          name="email"
          label={t("members.invite.label")}
          placeholder={t("members.invite.placeholder")}
          hint={t("members.invite.hint")}
          icon="mail-outline"
          autoFocus={members.length === 0}
          inputMode="email"
          // Autofill would offer the user's own address.
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
      </Form>
      <AppButton
        compact
        requiresConnection
        label={t("members.invite.send")}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ConnectionHint />
    </ContentCard>
  );
}
