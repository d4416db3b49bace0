import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DisplayNameField } from "@/features/auth/components/DisplayNameField";
import { useDisplayNameForm } from "@/features/auth/useDisplayNameForm";
import { useCurrentUser } from "@/shared/session/useSession";
import { AppButton, BottomSheet, ConnectionHint, ListRow, showToast, TonalIcon } from "@/shared/ui";

export function DisplayNameRow(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { formik, isSaving } = useDisplayNameForm(displayName, () => {
    setIsSheetOpen(false);
    showToast({ message: t("settings.displayNameSaved") });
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
      <BottomSheet
        visible={isSheetOpen}
        title={t("settings.changeName")}
        subtitle={t("settings.displayNameExplanation")}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <>
            <AppButton
              requiresConnection
              label={t("common.save")}
              loading={isSaving}
              onPress={formik.submitForm}
            />
            <ConnectionHint />
          </>
        }
      >
        <DisplayNameField formik={formik} />
      </BottomSheet>
    </>
  );
}
