import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSignOut } from "@/features/auth/api/useSignOut";
import { useJobDraftSummaries } from "@/features/jobs/drafts/useJobDraftSummaries";
import { useRootNavigation } from "@/shared/navigation/routes";
import { useUnsentItemCount } from "@/shared/offline/queueSelectors";
import { ConfirmDialog, InlineNotice, ListRow, TextButton, TonalIcon } from "@/shared/ui";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const navigation = useRootNavigation();
  const unsentCount = useUnsentItemCount() + useJobDraftSummaries().length;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasUnsentData = unsentCount > 0;

  function openOutbox(): void {
    setIsDialogOpen(false);
    navigation.navigate("Outbox");
  }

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
        {hasUnsentData && (
          <InlineNotice
            tone="warning"
            icon="warning-amber"
            message={t("settings.signOut.unsentItems", { count: unsentCount })}
            action={
              <TextButton inline label={t("settings.signOut.reviewUnsent")} onPress={openOutbox} />
            }
          />
        )}
      </ConfirmDialog>
    </>
  );
}
