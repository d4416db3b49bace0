import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getDeviceTimeZone } from "@/features/invoices/api/downloadFile";
import { useShareCsvMutation } from "@/features/invoices/api/useShareCsvMutation";
import { useApiClient } from "@/shared/api/useApiClient";
import { TextButton } from "@/shared/ui";

interface ExportReadyButtonProps {
  /** By default the requests of all the user's own projects are exported. */
  projectId?: string;
}

/** Shares the jobs of the requests that are ready to invoice as a CSV file. */
export function ExportReadyButton({ projectId }: ExportReadyButtonProps): ReactElement {
  const { t } = useTranslation();
  const api = useApiClient();
  const shareMutation = useShareCsvMutation();

  function exportRequests(): void {
    const query = { projectId, timeZone: getDeviceTimeZone() };
    shareMutation.mutate({
      fetchFile: () =>
        api.GET("/billing-requests/export", { params: { query }, parseAs: "arrayBuffer" }),
      fileName: `${t("billing.export.fileName")}.csv`,
      emptyMessage: t("billing.export.empty"),
    });
  }

  return (
    <TextButton
      icon="file-download"
      label={t("billing.export.action")}
      loading={shareMutation.isPending}
      onPress={exportRequests}
    />
  );
}
