import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { PriceItem } from "@/shared/api/schema.generated";
import { FORMATTERS } from "@/shared/i18n/formatters";
import type { Language } from "@/shared/i18n/language";
import { toAmount, toCents } from "@/shared/utils/amounts";
import { buildRequiredTextSchema } from "@/shared/utils/validation";

import { buildAmountSchema, formatAmountInput } from "./amountInput";

/** A discount is entered as a positive amount, since iOS's decimal keypad has no minus sign. */
export type PriceItemKind = "charge" | "discount";

export type PriceItemFormValues = Record<keyof PriceItem, string>;

/** Validates `PriceItemFormValues` and converts them to the API's format. */
export function buildPriceItemSchema(
  t: TFunction,
  language: Language,
  kind: PriceItemKind,
): z.ZodType<PriceItem> {
  return z.object({
    description: buildRequiredTextSchema(
      t,
      MAX_LENGTHS.PriceItemInput.description,
      t("jobs.priceItems.errors.descriptionRequired"),
    ),
    quantity: buildAmountSchema(t, language, "6.5").pipe(
      z
        .string(t("jobs.priceItems.errors.quantityRequired"))
        .refine((quantity) => toCents(quantity) > 0, t("jobs.priceItems.errors.quantityTooSmall")),
    ),
    unitPrice: buildAmountSchema(t, language)
      .pipe(z.string(t("jobs.priceItems.errors.amountRequired")))
      .transform((price) => (kind === "discount" ? toAmount(-Math.abs(toCents(price))) : price)),
  });
}

export function toPriceItemFormValues(
  { description, quantity, unitPrice }: PriceItem,
  language: Language,
  kind: PriceItemKind,
): PriceItemFormValues {
  const inputAmount = kind === "discount" ? toAmount(Math.abs(toCents(unitPrice))) : unitPrice;
  return {
    description,
    quantity: FORMATTERS[language].formatQuantity(quantity),
    unitPrice: formatAmountInput(inputAmount, language),
  };
}
