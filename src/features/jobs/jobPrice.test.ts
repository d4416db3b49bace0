import { formatPriceWithVat } from "./jobPrice";

it.each([
  ["€85.00 before VAT", { vatRate: null }],
  ["€103.70 with 22% VAT", { vatRate: "22.00" }],
  ["€85.00, no VAT due", { vatRate: "0.00" }],
  ["No amount", { vatRate: "22.00", amount: null }],
  ["No charge", { vatRate: "22.00", isBillable: false }],
])("returns %j for %j", (expectedText, overrides) => {
  const price = { amount: "85.00", isBillable: true, ...overrides };

  expect(formatPriceWithVat(price, "en")).toBe(expectedText);
});
