import type { PriceItem } from "@/shared/api/schema.generated";

import { toCents } from "./amounts";

type PriceFactors = Pick<PriceItem, "quantity" | "unitPrice">;

interface Formatters {
  formatQuantity: (quantity: string) => string;
  formatAmount: (amount: string) => string;
}

export const SINGLE_QUANTITY = "1.00";

// The product of two ten-digit factors exceeds Number.MAX_SAFE_INTEGER.
function multiplyFactors({ quantity, unitPrice }: PriceFactors): bigint {
  const hundredthsOfCent = BigInt(toCents(quantity)) * BigInt(toCents(unitPrice));
  // Division truncates toward zero, so adding a signed half rounds half away from zero.
  const halfCent = hundredthsOfCent < 0n ? -50n : 50n;
  return (hundredthsOfCent + halfCent) / 100n;
}

/** Returns `quantity` × `unitPrice`, rounded to the cent, half away from zero. */
export function getPriceItemCents(item: PriceFactors): number {
  return Number(multiplyFactors(item));
}

export function sumPriceItemCents(items: readonly PriceFactors[]): number {
  return Number(items.reduce((totalCents, item) => totalCents + multiplyFactors(item), 0n));
}

/** Whether `item` subtracts one fixed amount: a discount, or a deposit that was already billed. */
export function isDiscount({ quantity, unitPrice }: PriceFactors): boolean {
  return quantity === SINGLE_QUANTITY && toCents(unitPrice) < 0;
}

/** Returns "6.5 × €45.00", or null for a discount. */
export function formatPriceItemFactors(item: PriceFactors, formatters: Formatters): string | null {
  if (isDiscount(item)) return null;
  return `${formatters.formatQuantity(item.quantity)} × ${formatters.formatAmount(item.unitPrice)}`;
}
