import type { TFunction } from "i18next";
import { z } from "zod";

import { countCodePoints } from "./text";

const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
const MAILTO_QUERY_PATTERN = /\?(subject|body)=\S*/g;
// A space or a comma is no separator: in "anna neri@example.com" the rest is another person's address.
const PART_SEPARATOR_PATTERN = /[<>()[\]«»"“”]|mailto:|:\s/;
const OUTER_PUNCTUATION_PATTERN = /^[\s,;.'‘’]+|[\s,;.'‘’]+$/g;
const ESCAPED_ASCII_PATTERN = /%[2-7][\da-f]/g;

/**
 * Returns the address in pasted `text`, such as "Anna <anna@example.com>", by the server's rule.
 * Returns "" unless `text` holds exactly one.
 */
function extractEmailAddress(text: string): string {
  const cleanText = text
    .replace(FORMAT_CHARACTER_PATTERN, "")
    .toLowerCase()
    .replace(MAILTO_QUERY_PATTERN, "");
  const decodedText = cleanText.includes("mailto:")
    ? cleanText.replace(ESCAPED_ASCII_PATTERN, decodeURIComponent)
    : cleanText;
  const [address = "", ...otherAddresses] = decodedText
    .split(PART_SEPARATOR_PATTERN)
    .filter((part) => part.includes("@"))
    .map((part) => part.replace(OUTER_PUNCTUATION_PATTERN, ""));
  return otherAddresses.every((otherAddress) => otherAddress === address) ? address : "";
}

export function buildOptionalTextSchema(t: TFunction, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, t("validation.tooLong", { maxLength }));
}

export function buildRequiredTextSchema(
  t: TFunction,
  maxLength: number,
  requiredMessage: string,
): z.ZodString {
  return buildOptionalTextSchema(t, maxLength).min(1, requiredMessage);
}

export function buildEmailSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .overwrite(extractEmailAddress)
    .regex(EMAIL_PATTERN, t("validation.invalidEmail"));
}
