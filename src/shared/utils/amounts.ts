/** Converts an API amount, which always has two decimals ("680.00"), to integer cents. */
export function toCents(amount: string): number {
  return Number(amount.replace(".", ""));
}

export interface AmountSum {
  totalCents: number;
  missingAmountCount: number;
}

export function sumAmounts(items: readonly { amount: string | null }[]): AmountSum {
  const amounts = items.map((item) => item.amount).filter((amount) => amount !== null);
  return {
    totalCents: amounts.reduce((total, amount) => total + toCents(amount), 0),
    missingAmountCount: items.length - amounts.length,
  };
}

/** The inverse of `toCents`: -2250 becomes "-22.50". */
export function toAmount(cents: number): string {
  const sign = cents < 0 ? "-" : "";
  const digits = String(Math.abs(cents)).padStart(3, "0");
  return `${sign}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
