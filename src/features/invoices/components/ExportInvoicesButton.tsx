import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, IconButton, type IconName, type SheetAction } from "@/shared/ui";

import { useExportInvoicesMutation } from "../api/useExportInvoicesMutation";

interface ExportInvoicesButtonProps {
  /** By default the invoices of all the user's own projects are exported. */
  projectId?: string;
}

export function ExportInvoicesButton({ projectId }: ExportInvoicesButtonProps): ReactElement {
  const { t } = useTranslation();
  const exportMutation = useExportInvoicesMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentYear = new Date().getFullYear();

  function buildAction(label: string, icon: IconName, year?: number): SheetAction {
    return {
      label,
      icon,
      description: year?.toString(),
      requiresConnection: true,
      onPress: () => exportMutation.mutate({ projectId, year }),
    };
  }

  return (
    <>
      <IconButton
        icon="file-download"
        label={t("invoices.export.title")}
        loading={exportMutation.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        visible={isSheetOpen}
        title={t("invoices.export.title")}
        subtitle={t("invoices.export.subtitle")}
        actions={[
          buildAction(t("invoices.export.thisYear"), "event", currentYear),
          buildAction(t("invoices.export.lastYear"), "history", currentYear - 1),
          buildAction(t("invoices.export.allYears"), "date-range"),
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
