import { FORMATTERS } from "@/shared/i18n/formatters";

import { formatPriceItemFactors, getPriceItemCents, sumPriceItemCents } from "./priceItems";

it.each([
  ["6.50", "45.00", 29250],
  ["0.50", "0.01", 1],
  ["0.50", "-0.01", -1],
  ["0.49", "-0.01", 0],
  ["1.15", "1.10", 127],
  ["2.50", "-10.05", -2513],
])("rounds %s × %s to %i cents", (quantity, unitPrice, expectedCents) => {
  expect(getPriceItemCents({ quantity, unitPrice })).toBe(expectedCents);
});

it("sums hours, materials and a discount", () => {
  const items = [
    { quantity: "6.50", unitPrice: "45.00" },
    { quantity: "1.00", unitPrice: "410.00" },
    { quantity: "1.00", unitPrice: "-22.50" },
  ];

  expect(sumPriceItemCents(items)).toBe(68000);
});

it("sums products above the safe integer range exactly", () => {
  const items = [
    { quantity: "99999999.99", unitPrice: "99999999.99" },
    { quantity: "99999999.99", unitPrice: "-99999999.98" },
  ];

  expect(sumPriceItemCents(items)).toBe(100_000_000);
});

it.each([
  ["6.50", "45.00", "6.5 × €45.00"],
  ["1.00", "410.00", "1 × €410.00"],
  ["1.00", "-22.50", null],
])("formats the factors %s and %s as %j", (quantity, unitPrice, expectedText) => {
  expect(formatPriceItemFactors({ quantity, unitPrice }, FORMATTERS.en)).toBe(expectedText);
});
