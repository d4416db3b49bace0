import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useProjectsQuery } from "@/features/projects/api/projectQueries";
import type { InvoiceRead } from "@/shared/api/schema.generated";

/**
 * Returns the title for an invoice that answers not_found. That happens both when it is unlinked
 * and when its project is deleted, so the cause is named only if the project is known.
 */
export function useInvoiceNotFoundTitle(
  invoiceId: string,
  invoice: InvoiceRead | undefined,
): string {
  const { t } = useTranslation();
  const { data: projects, isFetching } = useProjectsQuery();
  const [lastShownInvoice, setLastShownInvoice] = useState(invoice);
  if (invoice && invoice.id !== lastShownInvoice?.id) setLastShownInvoice(invoice);

  if (lastShownInvoice?.id !== invoiceId || !projects || isFetching) {
    return t("invoices.detail.notFoundTitles.unknown");
  }
  const hasProject = projects.some((project) => project.id === lastShownInvoice.projectId);
  return t(`invoices.detail.notFoundTitles.${hasProject ? "unlinked" : "projectDeleted"}`);
}
