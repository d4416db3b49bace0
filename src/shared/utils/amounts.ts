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
