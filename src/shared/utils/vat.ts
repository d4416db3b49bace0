import { toCents } from "./amounts";

// An API rate has two decimals ("22.00"), so its digits are basis points.
const BASIS_POINTS_PER_UNIT = 10_000n;

/** Returns the gross cents, rounded half up. The product can exceed 2^53, so it is a BigInt. */
export function addVat(netCents: number, vatRate: string): number {
  const scaledVat = BigInt(netCents) * BigInt(toCents(vatRate));
  return netCents + Number((scaledVat + BASIS_POINTS_PER_UNIT / 2n) / BASIS_POINTS_PER_UNIT);
}

export function isVatDue(vatRate: string | null): vatRate is string {
  return vatRate !== null && Number(vatRate) > 0;
}

/** Whether `vatRate` is 0. No text may then say "before VAT". */
export function isVatExempt(vatRate: string | null): boolean {
  return vatRate !== null && Number(vatRate) === 0;
}

/** "22%" or, in Italian, "5,5%" */
export function formatVatRate(vatRate: string, language: string): string {
  return `${Number(vatRate).toLocaleString(language)}%`;
}
