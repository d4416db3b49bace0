import { getYear } from "date-fns/getYear";

import type { InvoiceRead } from "@/shared/api/schema.generated";
import { parseDate } from "@/shared/utils/dates";

const DIGIT_GROUP = /\d+/g;
const FOUR_DIGIT_YEAR = /^20\d\d$/;

/** Returns the index of the digit group that is a year, or -1. A lone group is the counter. */
function findYearIndex(digitGroups: string[], invoiceYear: string): number {
  if (digitGroups.length === 1) return -1;
  const candidateIndexes = [
    digitGroups.lastIndexOf(invoiceYear),
    digitGroups.findIndex((group) => FOUR_DIGIT_YEAR.test(group)),
    digitGroups.lastIndexOf(invoiceYear.slice(-2)),
    digitGroups.lastIndexOf(String(Number(invoiceYear) - 1).slice(-2)),
  ];
  return candidateIndexes.find((index) => index !== -1) ?? -1;
}

/** Returns the index of the longest, then greatest, group that is not the year, or -1. */
function findCounterIndex(digitGroups: string[], yearIndex: number): number {
  const [counter] = digitGroups
    .map((digits, index) => ({ digits, index }))
    .filter(({ index }) => index !== yearIndex)
    .sort(
      (first, second) =>
        second.digits.length - first.digits.length || second.digits.localeCompare(first.digits),
    );
  return counter?.index ?? -1;
}

function replaceDigitGroups(text: string, digitGroups: string[]): string {
  return text
    .split(DIGIT_GROUP)
    .map((separator, index) => separator + (digitGroups[index] ?? ""))
    .join("");
}

/**
 * Returns the number that follows `lastInvoice`'s for an invoice dated `nextInvoiceDate`, or null
 * for a number without digits. A number that holds its year restarts at 1 in a later year.
 */
export function getNextInvoiceNumber(
  lastInvoice: Pick<InvoiceRead, "externalNumber" | "invoiceDate">,
  nextInvoiceDate: string,
): string | null {
  const lastYear = String(getYear(parseDate(lastInvoice.invoiceDate)));
  const nextYear = String(getYear(parseDate(nextInvoiceDate)));
  const digitGroups: string[] = lastInvoice.externalNumber.match(DIGIT_GROUP) ?? [];
  const yearIndex = findYearIndex(digitGroups, lastYear);
  const counterIndex = findCounterIndex(digitGroups, yearIndex);
  const year = digitGroups[yearIndex];
  const counter = digitGroups[counterIndex];
  if (counter === undefined) return null;

  if (year !== undefined && lastYear.endsWith(year) && nextYear > lastYear) {
    // A counter after the year is usually zero-padded (2027/001), and one before it is not (1/2027).
    const isPadded = counter.startsWith("0") || (yearIndex < counterIndex && counter.length > 2);
    digitGroups[yearIndex] = nextYear.slice(-year.length);
    digitGroups[counterIndex] = isPadded ? "1".padStart(counter.length, "0") : "1";
  } else {
    digitGroups[counterIndex] = String(BigInt(counter) + 1n).padStart(counter.length, "0");
  }
  return replaceDigitGroups(lastInvoice.externalNumber, digitGroups);
}
