import type { TFunction } from "i18next";
import { z } from "zod";

import { countCodePoints } from "./text";

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
const NAMED_ADDRESS_PATTERN = /^(?:".*"|[^<>@]*)\s*<([^<>]+)>[\s.,;]*$/;
const SURROUNDING_PUNCTUATION_PATTERN = /^[\s"'“‘«([]+|[\s"'”’»)\].,;:]+$/g;
const MAILTO_URL_PATTERN = /^mailto:([^?]+).*/;

/** Returns the address in pasted `text`, such as "Anna <anna@example.com>", without validating it. */
function extractEmailAddress(text: string): string {
  return text
    .replace(FORMAT_CHARACTER_PATTERN, "")
    .trim()
    .toLowerCase()
    .replace(NAMED_ADDRESS_PATTERN, "$1")
    .replace(SURROUNDING_PUNCTUATION_PATTERN, "")
    .replace(MAILTO_URL_PATTERN, "$1");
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
