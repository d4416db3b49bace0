import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiClient } from "@/shared/api/useApiClient";
import { ActionSheet, IconButton, type IconName, type SheetAction } from "@/shared/ui";

import { getDeviceTimeZone } from "../../api/downloadFile";
import type { ProjectScope } from "../../api/invoiceQueries";
import { useShareCsvMutation } from "../../api/useShareCsvMutation";

interface ExportInvoicesButtonProps {
  scope: ProjectScope;
}

export function ExportInvoicesButton({ scope }: ExportInvoicesButtonProps): ReactElement {
  const { t } = useTranslation();
  const api = useApiClient();
  const shareMutation = useShareCsvMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentYear = new Date().getFullYear();

  function exportInvoices(year?: number): void {
    const query = { ...scope, year, timeZone: getDeviceTimeZone() };
    const baseName = t("invoices.export.fileName");
    shareMutation.mutate({
      fetchFile: () => api.GET("/invoices/export", { params: { query }, parseAs: "arrayBuffer" }),
      fileName: year ? `${baseName}-${year}.csv` : `${baseName}.csv`,
      emptyMessage: year ? t("invoices.export.emptyYear", { year }) : t("invoices.export.empty"),
    });
  }

  function buildAction(label: string, icon: IconName, year?: number): SheetAction {
    return {
      label,
      icon,
      description: year?.toString(),
      requiresConnection: true,
      onPress: () => exportInvoices(year),
    };
  }

  return (
    <>
      <IconButton
        icon="file-download"
        label={t("invoices.export.title")}
        loading={shareMutation.isPending}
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
