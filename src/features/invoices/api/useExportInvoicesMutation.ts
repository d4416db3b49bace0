import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/shared/api/client";
import { useApiClient } from "@/shared/api/useApiClient";
import { useServices } from "@/shared/services/useServices";

interface ExportFilters {
  projectId?: string;
  year?: number;
}

/** Downloads the CSV file and opens the share sheet with it. */
export function useExportInvoicesMutation(): UseMutationResult<void, Error, ExportFilters> {
  const { t } = useTranslation();
  const api = useApiClient();
  const { fileSharer } = useServices();

  async function exportInvoices(filters: ExportFilters): Promise<void> {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    // Decoding the body as text would remove the byte order mark that Excel needs.
    const content = await unwrapResponse(
      api.GET("/invoices/export", {
        params: { query: { ...filters, timeZone } },
        parseAs: "arrayBuffer",
      }),
    );
    const baseName = t("invoices.export.fileName");
    await fileSharer.shareFile({
      fileName: filters.year ? `${baseName}-${filters.year}.csv` : `${baseName}.csv`,
      mimeType: "text/csv",
      content: new Uint8Array(content),
    });
  }

  return useMutation({ mutationFn: exportInvoices, meta: { skipInvalidation: true } });
}
