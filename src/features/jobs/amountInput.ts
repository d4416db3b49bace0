import type { TFunction } from "i18next";
import { z } from "zod";

import { AMOUNT_DECIMAL_DIGITS, MAX_AMOUNT_INTEGER_DIGITS } from "@/shared/api/limits.generated";
import type { Language } from "@/shared/i18n/language";
import { DECIMAL_SEPARATORS } from "@/shared/utils/amounts";

type AmountError =
  "notANumber" | "misplacedSeparator" | "ambiguousSeparator" | "tooManyDecimals" | "tooLarge";

/** `amount` is in the API's format ("1250.00", "-22.50"), or null for an empty field. */
type ParsedAmount =
  { isValid: true; amount: string | null } | { isValid: false; error: AmountError };

export const MAX_AMOUNT_CENTS = 10 ** (MAX_AMOUNT_INTEGER_DIGITS + AMOUNT_DECIMAL_DIGITS) - 1;

// A hyphen, an en dash or U+2212 before the first digit: "-5", "−€5" or "€ -5".
const MINUS_SIGN_PATTERN = /^(\D*?)[-–−]/;
const CURRENCY_PATTERN = /^(€|euro?)\s*|\s*(€|eur|euros?)$/i;
const NUMERIC_TEXT_PATTERN = /^[.,]?\d[\d.,'’\s]*$/;
const DIGITS_PATTERN = /^\d*$/;
// Groups of three digits with one kind of separator: "1.250", "1,250,000", "1 250" or "1’250".
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([.,'’\s])\d{3}(\1\d{3})*$/;

/** The last "." or "," starts the decimals, unless `text` is a grouped integer. */
function splitAtDecimalSeparator(text: string): string[] {
  if (GROUPED_DIGITS_PATTERN.test(text)) return [text];
  return text.split(text.lastIndexOf(",") > text.lastIndexOf(".") ? "," : ".");
}

/** In English, "1.250" is either 1250 with the Italian separator or a number with three decimals. */
function hasAmbiguousSeparator(text: string, language: Language): boolean {
  return GROUPED_DIGITS_PATTERN.test(text) && text.split(DECIMAL_SEPARATORS[language]).length === 2;
}

/** Parses an amount or a quantity, which may be negative. */
export function parseAmount(input: string, language: Language): ParsedAmount {
  if (input.trim().replace(CURRENCY_PATTERN, "") === "") return { isValid: true, amount: null };

  const text = input.replace(MINUS_SIGN_PATTERN, "$1").trim().replace(CURRENCY_PATTERN, "");
  if (!NUMERIC_TEXT_PATTERN.test(text)) return { isValid: false, error: "notANumber" };
  if (hasAmbiguousSeparator(text, language)) return { isValid: false, error: "ambiguousSeparator" };

  const [integerText = "", decimalDigits = "", ...extraParts] = splitAtDecimalSeparator(text);
  const hasValidInteger =
    DIGITS_PATTERN.test(integerText) || GROUPED_DIGITS_PATTERN.test(integerText);
  const hasValidDecimals = DIGITS_PATTERN.test(decimalDigits) && extraParts.length === 0;
  if (!hasValidInteger || !hasValidDecimals) return { isValid: false, error: "misplacedSeparator" };
  if (decimalDigits.length > AMOUNT_DECIMAL_DIGITS)
    return { isValid: false, error: "tooManyDecimals" };

  const integerDigits = integerText.replace(/\D/g, "").replace(/^0+/, "") || "0";
  if (integerDigits.length > MAX_AMOUNT_INTEGER_DIGITS)
    return { isValid: false, error: "tooLarge" };

  const absoluteAmount = `${integerDigits}.${decimalDigits.padEnd(AMOUNT_DECIMAL_DIGITS, "0")}`;
  const isNegative = MINUS_SIGN_PATTERN.test(input) && absoluteAmount !== "0.00";
  return { isValid: true, amount: isNegative ? `-${absoluteAmount}` : absoluteAmount };
}

/** A field that `parseAmount` reads. The output is an API amount, or null for an empty field. */
export function buildAmountSchema(
  t: TFunction,
  language: Language,
  exampleAmount = "120.50",
): z.ZodType<string | null, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, language);
    if (result.isValid) return result.amount;
    const digits = text.replace(/\D/g, "");
    const example = formatAmountInput(exampleAmount, language);
    context.addIssue(t(`jobs.editor.amountErrors.${result.error}`, { digits, example }));
    return z.NEVER;
  });
}

/** Returns the text of the amount field for an API amount. `parseAmount` is its inverse. */
export function formatAmountInput(amount: string | null, language: Language): string {
  return amount === null ? "" : amount.replace(".", DECIMAL_SEPARATORS[language]);
}
