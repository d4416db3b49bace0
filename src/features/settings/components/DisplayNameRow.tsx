import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateUserMutation } from "@/features/auth/api/currentUser";
import { DisplayNameField } from "@/features/auth/components/DisplayNameField";
import { buildDisplayNameSchema } from "@/features/auth/displayNameSchema";
import { useCurrentUser } from "@/shared/session/useSession";
import { FormSheet, ListRow, showToast, TonalIcon, useSheetForm } from "@/shared/ui";

export function DisplayNameRow(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updateUserMutation = useUpdateUserMutation();
  const form = useSheetForm(isSheetOpen, {
    initialValues: { displayName },
    schema: buildDisplayNameSchema(t),
    onSubmit: async (fields) => {
      await updateUserMutation.mutateAsync(fields);
      setIsSheetOpen(false);
      showToast({ message: t("settings.displayNameSaved") });
    },
  });

  return (
    <>
      <ListRow
        chevron
        title={t("auth.displayName")}
        subtitle={displayName}
        subtitleLineCount={1}
        leading={<TonalIcon icon="edit" tone="neutral" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <FormSheet
        visible={isSheetOpen}
        title={t("settings.changeName")}
        subtitle={t("settings.displayNameExplanation")}
        onClose={() => setIsSheetOpen(false)}
        form={form}
        submitLabel={t("common.save")}
      >
        <DisplayNameField onSubmit={form.submitForm} />
      </FormSheet>
    </>
  );
}
