import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, InlineNotice, TextButton } from "@/shared/ui";

interface DraftNoticeProps {
  message: string;
  onDiscard: () => void;
}

export function DraftNotice({ message, onDiscard }: DraftNoticeProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <InlineNotice
        icon="edit-note"
        tone="primary"
        message={message}
        action={
          <TextButton
            inline
            label={t("jobs.editor.discard")}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="delete-outline"
        title={t("jobs.editor.discardTitle")}
        message={t("jobs.editor.discardMessage")}
        confirmLabel={t("jobs.editor.discardConfirm")}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
