import type { JobTotal } from "@/shared/api/schema.generated";

export const DECIMAL_SEPARATORS = { en: ".", it: "," };

/** Converts an API amount, which always has two decimals ("680.00"), to integer cents. */
export function toCents(amount: string): number {
  return Number(amount.replace(".", ""));
}

/** The inverse of `toCents`: -2250 becomes "-22.50". */
export function toAmount(cents: number): string {
  const sign = cents < 0 ? "-" : "";
  const digits = String(Math.abs(cents)).padStart(3, "0");
  return `${sign}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumAmounts(amounts: readonly string[]): string {
  return toAmount(amounts.reduce((totalCents, amount) => totalCents + toCents(amount), 0));
}

export function sumJobs(jobs: readonly { amount: string | null }[]): JobTotal {
  const amounts = jobs.map((job) => job.amount).filter((amount) => amount !== null);
  return {
    jobCount: jobs.length,
    amount: sumAmounts(amounts),
    missingAmountCount: jobs.length - amounts.length,
  };
}
