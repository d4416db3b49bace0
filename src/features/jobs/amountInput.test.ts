import fc from "fast-check";

import { FORMATTERS } from "@/shared/i18n/formatters";

import { formatAmountInput, parseAmount } from "./amountInput";

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

const apiAmountArbitrary = fc
  .tuple(fc.nat(99_999_999), fc.nat(99))
  .map(([euros, cents]) => `${euros}.${String(cents).padStart(2, "0")}`);

describe.each(["en", "it"] as const)("parseAmount in %s", (language) => {
  it.each([
    ["12,50", "12.50"],
    ["12.50", "12.50"],
    ["12,5", "12.50"],
    ["€ 12,50", "12.50"],
    ["12.50 €", "12.50"],
    ["1.234,56", "1234.56"],
    ["1,234.56", "1234.56"],
    ["1 234,56", "1234.56"],
    ["1’234.56", "1234.56"],
    ["1.250.000", "1250000.00"],
    ["1,250,000", "1250000.00"],
    ["120 euro", "120.00"],
    ["EUR 120", "120.00"],
    ["-5", "-5.00"],
    ["−€22.50", "-22.50"],
    ["€ -22,50", "-22.50"],
    ["-0", "0.00"],
    ["0", "0.00"],
    [",5", "0.50"],
    ["12.", "12.00"],
    ["007", "7.00"],
    ["99999999.99", "99999999.99"],
    ["", null],
    ["  ", null],
  ])("reads %j as %j", (text, amount) => {
    expect(parseAmount(text, language)).toEqual({ isValid: true, amount });
  });

  it.each([
    ["-", "notANumber"],
    ["10-20", "notANumber"],
    ["abc", "notANumber"],
    ["1e3", "notANumber"],
    [".", "notANumber"],
    ["12 50", "misplacedSeparator"],
    ["12€50", "notANumber"],
    ["1.2.3", "misplacedSeparator"],
    ["12,34.56", "misplacedSeparator"],
    ["0.250", "tooManyDecimals"],
    ["1234,567", "tooManyDecimals"],
    ["100000000", "tooLarge"],
  ])("refuses %j as %s", (text, error) => {
    expect(parseAmount(text, language)).toEqual({ isValid: false, error });
  });

  it("reads back every amount from formatAmountInput", () => {
    const property = fc.property(apiAmountArbitrary, (amount) => {
      const text = formatAmountInput(amount, language);
      expect(parseAmount(text, language)).toEqual({ isValid: true, amount });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(["en", "it"] as const)(
    "reads every amount as the app displays it in %s",
    (displayLanguage) => {
      const property = fc.property(apiAmountArbitrary, (amount) => {
        const text = FORMATTERS[displayLanguage].formatAmount(amount);
        expect(parseAmount(text, language)).toEqual({ isValid: true, amount });
      });
      fc.assert(property, PROPERTY_OPTIONS);
    },
  );

  it("returns only amounts in the API's format", () => {
    const inputTextArbitrary = fc.string({
      unit: fc.constantFrom(..."0123456789., €-x"),
      maxLength: 14,
    });
    const property = fc.property(inputTextArbitrary, (text) => {
      const result = parseAmount(text, language);
      fc.pre(result.isValid && result.amount !== null);
      expect(result).toHaveProperty("amount", expect.stringMatching(/^-?(0|[1-9]\d{0,7})\.\d{2}$/));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("parseAmount with one separator before three digits", () => {
  it.each([
    ["1.250", "it"],
    ["1,250", "en"],
  ] as const)("reads %s in %s as thousands", (text, language) => {
    expect(parseAmount(text, language)).toEqual({ isValid: true, amount: "1250.00" });
  });

  it.each([
    ["1,250", "it"],
    ["1.250", "en"],
  ] as const)("refuses %s in %s", (text, language) => {
    expect(parseAmount(text, language)).toEqual({ isValid: false, error: "ambiguousSeparator" });
  });
});

describe("formatAmountInput", () => {
  it.each([
    ["1250.00", "en", "1250.00"],
    ["1250.00", "it", "1250,00"],
    [null, "it", ""],
  ] as const)("formats %j in %s as %j", (amount, language, expectedText) => {
    expect(formatAmountInput(amount, language)).toBe(expectedText);
  });
});
