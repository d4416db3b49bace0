import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useLanguage } from "@/shared/i18n/useLanguage";
import { showToast } from "@/shared/ui";

import { formatInvoiceLines, type InvoiceLine } from "./invoiceLines";

/** Returns a function that puts jobs on the clipboard for the invoicing software. */
export function useCopyLines(
  vatRate: string | null,
): (lines: readonly InvoiceLine[]) => Promise<void> {
  const { t } = useTranslation();
  const language = useLanguage();

  return async (lines) => {
    await setStringAsync(formatInvoiceLines(lines, vatRate, language));
    showToast({ message: t("invoices.copy.done", { count: lines.length }) });
  };
}
