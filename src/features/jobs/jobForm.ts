import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { Language } from "@/shared/i18n/language";
import { pickedMediaSchema } from "@/shared/services/media";
import { toAmount, toCents } from "@/shared/utils/amounts";
import { sumPriceItemCents } from "@/shared/utils/priceItems";
import { buildOptionalTextSchema, buildRequiredTextSchema } from "@/shared/utils/validation";

import { buildAmountSchema, formatAmountInput, MAX_AMOUNT_CENTS } from "./amountInput";
import { isDeepEqual, type JobContent, jobContentSchema } from "./jobContent";

/** The shape of the editor's values, valid or not. `buildJobSchema` validates them. */
export const jobFormValuesSchema = jobContentSchema.omit({ amount: true }).extend({
  /** Empty while there are `priceItems`, whose sum is then the amount. */
  amountText: z.string(),
  isAlreadyDone: z.boolean(),
  files: z.array(pickedMediaSchema),
});

export type JobFormValues = z.infer<typeof jobFormValuesSchema>;

export const EMPTY_JOB_FORM_VALUES: JobFormValues = {
  title: "",
  description: "",
  priority: "normal",
  plannedDate: null,
  amountText: "",
  priceItems: [],
  isBillable: true,
  isAlreadyDone: false,
  files: [],
};

/** Validates `JobFormValues` and converts them to the API's format. */
export function buildJobSchema(t: TFunction, language: Language): z.ZodType<JobContent> {
  return jobContentSchema
    .omit({ amount: true })
    .extend({
      title: buildRequiredTextSchema(
        t,
        MAX_LENGTHS.JobCreate.title,
        t("jobs.editor.titleRequired"),
      ),
      description: buildOptionalTextSchema(t, MAX_LENGTHS.JobCreate.description),
      amountText: buildAmountSchema(t, language).refine(
        (amount) => amount === null || toCents(amount) >= 0,
        t("jobs.editor.amountErrors.negative"),
      ),
      priceItems: jobContentSchema.shape.priceItems
        .refine((items) => sumPriceItemCents(items) >= 0, t("jobs.priceItems.errors.negativeSum"))
        .refine(
          (items) => sumPriceItemCents(items) <= MAX_AMOUNT_CENTS,
          t("jobs.priceItems.errors.sumTooLarge"),
        ),
    })
    .transform(({ amountText: parsedAmount, ...fields }) => {
      const hasPriceItems = fields.priceItems.length > 0;
      const amount = hasPriceItems ? toAmount(sumPriceItemCents(fields.priceItems)) : parsedAmount;
      return { ...fields, amount };
    });
}

export function toFormValues(job: JobContent, language: Language): JobFormValues {
  const { amount, ...fields } = jobContentSchema.parse(job);
  const amountText = fields.priceItems.length > 0 ? "" : formatAmountInput(amount, language);
  return { ...EMPTY_JOB_FORM_VALUES, ...fields, amountText };
}

/** A three-way merge: each field that is unchanged since `baseValues` takes its latest value. */
export function rebaseFormValues(
  editedValues: JobFormValues,
  baseValues: JobFormValues,
  latestValues: JobFormValues,
): JobFormValues {
  function selectSource(...fieldNames: (keyof JobFormValues)[]): JobFormValues {
    const isEdited = fieldNames.some((name) => !isDeepEqual(editedValues[name], baseValues[name]));
    return isEdited ? editedValues : latestValues;
  }

  const { amountText, priceItems } = selectSource("amountText", "priceItems");
  return {
    ...editedValues,
    title: selectSource("title").title,
    description: selectSource("description").description,
    priority: selectSource("priority").priority,
    plannedDate: selectSource("plannedDate").plannedDate,
    isBillable: selectSource("isBillable").isBillable,
    amountText,
    priceItems,
  };
}
