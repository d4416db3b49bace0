import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { parseDate, toCalendarDate } from "@/shared/utils/dates";
import { useDebouncedValue } from "@/shared/utils/useDebouncedValue";

import { useInvoicesQuery } from "./api/invoiceQueries";
import type { InvoiceFormValues } from "./invoiceSchema";

const LOOKUP_DELAY_MS = 250;

/** Returns the texts for values that are allowed but probably a mistake. */
export function useInvoiceWarnings(
  projectId: string,
  values: InvoiceFormValues,
  { enabled }: { enabled: boolean },
): string[] {
  const { t } = useTranslation();
  const year = parseDate(values.invoiceDate).getFullYear();
  const externalNumber = useDebouncedValue(values.externalNumber.trim(), LOOKUP_DELAY_MS);
  const isValidNumber =
    externalNumber !== "" && externalNumber.length <= MAX_LENGTHS.InvoiceCreate.externalNumber;
  const { data: matchingInvoices } = useInvoicesQuery(
    { role: "provider", year, externalNumber },
    { enabled: enabled && isValidNumber },
  );
  const duplicate = matchingInvoices?.find((invoice) => invoice.projectId !== projectId);

  const warnings: string[] = [];
  if (duplicate) {
    const { externalNumber: number, projectName } = duplicate;
    warnings.push(t("invoices.form.numberInOtherProject", { number, year, projectName }));
  }
  if (values.invoiceDate > toCalendarDate(new Date())) warnings.push(t("invoices.form.futureDate"));
  return warnings;
}
