import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useUpdateUserMutation } from "@/features/auth/api/currentUser";
import { hasErrorCode } from "@/shared/api/ApiError";
import { useCurrentUser } from "@/shared/session/useSession";
import { FormikField, FormSheet, ListRow, showToast, TonalIcon, useSheetForm } from "@/shared/ui";

// The server cleans and validates the number, and an empty one removes it.
const phoneNumberSchema = z.object({ phoneNumber: z.string().trim() });

export function PhoneNumberRow(): ReactElement {
  const { t } = useTranslation();
  const { phoneNumber } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updateUserMutation = useUpdateUserMutation(["validation_failed"]);
  const form = useSheetForm(isSheetOpen, {
    initialValues: { phoneNumber: phoneNumber ?? "" },
    schema: phoneNumberSchema,
    onSubmit: async (fields) => {
      const user = await updateUserMutation.mutateAsync(fields);
      setIsSheetOpen(false);
      showToast({
        message: t(user.phoneNumber ? "settings.phone.saved" : "settings.phone.removed"),
      });
    },
    getFieldErrors: (error) =>
      hasErrorCode(error, "validation_failed")
        ? { phoneNumber: t("settings.phone.invalid") }
        : undefined,
  });

  return (
    <>
      <ListRow
        chevron
        title={t("settings.phone.label")}
        subtitle={phoneNumber ?? t("settings.phone.unset")}
        leading={<TonalIcon icon="call" tone="neutral" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <FormSheet
        visible={isSheetOpen}
        title={t("settings.phone.title")}
        subtitle={t("settings.phone.explanation")}
        form={form}
        submitLabel={t("common.save")}
        onClose={() => setIsSheetOpen(false)}
      >
        <FormikField
          name="phoneNumber"
          label={t("settings.phone.label")}
          placeholder="+39 333 123 4567"
          hint={phoneNumber ? t("settings.phone.removalHint") : undefined}
          icon="call"
          autoFocus
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={form.submitForm}
        />
      </FormSheet>
    </>
  );
}
