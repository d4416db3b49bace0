import { AMOUNT_DECIMAL_DIGITS, MAX_AMOUNT_INTEGER_DIGITS } from "@/shared/api/limits.generated";
import type { Language } from "@/shared/i18n/language";

type AmountError = "negative" | "notANumber" | "tooManyDecimals" | "tooLarge";

/** `amount` is in the API's format ("1250.00"), or null for an empty field. */
type ParsedAmount =
  { isValid: true; amount: string | null } | { isValid: false; error: AmountError };

const DECIMAL_SEPARATORS: Record<Language, string> = { en: ".", it: "," };

const CURRENCY_SIGN_PATTERN = /^€\s*|\s*€$/;
const DIGITS_PATTERN = /^\d*$/;
// Groups of three digits with one kind of separator: "1.250", "1,250,000" or "1 250".
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([.,\s])\d{3}(\1\d{3})*$/;

/** The last "." or "," starts the decimals, unless `language` reads `text` as a grouped integer. */
function splitAtDecimalSeparator(text: string, language: Language): string[] {
  const isGroupedInteger =
    GROUPED_DIGITS_PATTERN.test(text) && !text.includes(DECIMAL_SEPARATORS[language]);
  if (isGroupedInteger) return [text];
  return text.split(text.lastIndexOf(",") > text.lastIndexOf(".") ? "," : ".");
}

export function parseAmount(input: string, language: Language): ParsedAmount {
  const text = input.trim().replace(CURRENCY_SIGN_PATTERN, "");
  if (text === "") return { isValid: true, amount: null };
  if (text.startsWith("-")) return { isValid: false, error: "negative" };

  const [integerText = "", decimalDigits = "", ...extraParts] = splitAtDecimalSeparator(
    text,
    language,
  );
  const hasValidInteger =
    DIGITS_PATTERN.test(integerText) || GROUPED_DIGITS_PATTERN.test(integerText);
  const hasValidDecimals = DIGITS_PATTERN.test(decimalDigits) && extraParts.length === 0;
  const hasDigit = /\d/.test(text);
  if (!hasValidInteger || !hasValidDecimals || !hasDigit)
    return { isValid: false, error: "notANumber" };
  if (decimalDigits.length > AMOUNT_DECIMAL_DIGITS)
    return { isValid: false, error: "tooManyDecimals" };

  const integerDigits = integerText.replace(/\D/g, "").replace(/^0+/, "") || "0";
  if (integerDigits.length > MAX_AMOUNT_INTEGER_DIGITS)
    return { isValid: false, error: "tooLarge" };
  return {
    isValid: true,
    amount: `${integerDigits}.${decimalDigits.padEnd(AMOUNT_DECIMAL_DIGITS, "0")}`,
  };
}

/** Returns the text of the amount field for an API amount. `parseAmount` is its inverse. */
export function formatAmountInput(amount: string | null, language: Language): string {
  return amount === null ? "" : amount.replace(".", DECIMAL_SEPARATORS[language]);
}
