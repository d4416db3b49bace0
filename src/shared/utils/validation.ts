import type { TFunction } from "i18next";
import { z } from "zod";

import { countCodePoints } from "./text";

const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;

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
  return z.string().trim().toLowerCase().regex(EMAIL_PATTERN, t("validation.invalidEmail"));
}
