import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useUploadCount } from "@/features/attachments/uploadStore";
import { useSignOut } from "@/features/auth/api/useSignOut";
import { useQueuedItemCount } from "@/shared/offline/queueStore";
import { ConfirmDialog, InlineNotice, ListRow, TonalIcon } from "@/shared/ui";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const queuedItemCount = useQueuedItemCount();
  const uploadCount = useUploadCount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasUnsentData = queuedItemCount > 0 || uploadCount > 0;

  return (
    <>
      <ListRow
        title={t("settings.signOut.action")}
        leading={<TonalIcon icon="logout" tone="neutral" />}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        visible={isDialogOpen}
        icon="logout"
        destructive={hasUnsentData}
        title={t("settings.signOut.title")}
        message={t("settings.signOut.message")}
        confirmLabel={t(
          hasUnsentData ? "settings.signOut.confirmWithLoss" : "settings.signOut.action",
        )}
        onConfirm={() => void signOut()}
        onCancel={() => setIsDialogOpen(false)}
      >
        {queuedItemCount > 0 && (
          <InlineNotice
            tone="warning"
            icon="warning-amber"
            message={t("settings.signOut.queuedItems", { count: queuedItemCount })}
          />
        )}
        {uploadCount > 0 && (
          <InlineNotice
            tone="warning"
            icon="warning-amber"
            message={t("settings.signOut.uploads", { count: uploadCount })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
