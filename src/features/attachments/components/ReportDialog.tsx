import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOpenUrl } from "@/shared/services/useOpenUrl";
import { useServices } from "@/shared/services/useServices";
import { ConfirmDialog } from "@/shared/ui";

interface ReportDialogProps {
  kind: "comment" | "photo" | "video";
  /** The comment or attachment. */
  content: { id: string; jobId: string };
  onClose: () => void;
}

/** Opens an email to the support address that identifies `content`. */
export function ReportDialog({ kind, content, onClose }: ReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { supportEmail } = useServices();
  const openUrl = useOpenUrl();

  function openEmail(): void {
    const subject = encodeURIComponent(t(`attachments.report.subjects.${kind}`));
    const { id, jobId } = content;
    const body = encodeURIComponent(t("attachments.report.emailBody", { id, jobId }));
    openUrl(`mailto:${supportEmail}?subject=${subject}&body=${body}`);
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      icon="outlined-flag"
      title={t(`attachments.report.titles.${kind}`)}
      message={t("attachments.report.message", { supportEmail })}
      confirmLabel={t("attachments.report.confirm")}
      onConfirm={openEmail}
      onCancel={onClose}
    />
  );
}
