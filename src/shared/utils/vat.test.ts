import { addVat, formatVatRate, isVatDue, isVatExempt } from "./vat";

it.each([
  [8500, "22.00", 10370],
  [25, "22.00", 31],
  [2, "22.00", 2],
  [1000, "5.50", 1055],
  [8500, "0.00", 8500],
  [4_999_999_999_975, "22.00", 6_099_999_999_970],
])("adds VAT to %i cents at the rate %s", (netCents, vatRate, expectedCents) => {
  expect(addVat(netCents, vatRate)).toBe(expectedCents);
});

it.each([
  ["22.00", { isDue: true, isExempt: false }],
  ["0.00", { isDue: false, isExempt: true }],
  [null, { isDue: false, isExempt: false }],
])("classifies the rate %j as %j", (vatRate, expected) => {
  expect({ isDue: isVatDue(vatRate), isExempt: isVatExempt(vatRate) }).toEqual(expected);
});

it.each([
  ["22.00", "en", "22%"],
  ["5.50", "en", "5.5%"],
  ["5.50", "it", "5,5%"],
] as const)("formats the rate %s in %s as %s", (vatRate, language, expectedText) => {
  expect(formatVatRate(vatRate, language)).toBe(expectedText);
});
