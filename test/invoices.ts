import { HttpResponse } from "msw";

import type { InvoiceMonthRead } from "@/shared/api/schema.generated";

export const CSV_HEADER = "\uFEFFInvoice number\r\n";
export const CSV_CONTENT = `${CSV_HEADER}2027/001\r\n`;

export function buildInvoiceMonth(overrides: Partial<InvoiceMonthRead> = {}): InvoiceMonthRead {
  return {
    year: 2027,
    month: 1,
    invoiceCount: 1,
    amount: "210.00",
    isVatExempt: false,
    ...overrides,
  };
}

/** Builds a download of `content`, of which the last `missingByteCount` bytes never arrive. */
export function buildFileResponse(content: string, { missingByteCount = 0 } = {}) {
  const bytes = Buffer.from(content);
  return new HttpResponse(bytes.subarray(0, bytes.length - missingByteCount), {
    headers: { "X-File-Size": String(bytes.length) },
  });
}
