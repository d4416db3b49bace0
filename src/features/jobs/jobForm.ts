import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { JobRead } from "@/shared/api/schema.generated";
import type { Language } from "@/shared/i18n/language";
import { pickedMediaSchema } from "@/shared/services/media";
import { buildOptionalTextSchema, buildRequiredTextSchema } from "@/shared/utils/validation";

import { formatAmountInput, parseAmount } from "./amountInput";

/** The editable fields of a job, in the API's format. */
export type JobContent = Pick<JobRead, "title" | "description" | "priority" | "amount">;

/** The shape of the editor's values, valid or not. `buildJobSchema` validates them. */
export const jobFormValuesSchema = z.object({
  title: z.string(),
  description: z.string(),
  priority: z.enum(["normal", "high"]),
  amountText: z.string(),
  isAlreadyDone: z.boolean(),
  files: z.array(pickedMediaSchema),
});

export type JobFormValues = z.infer<typeof jobFormValuesSchema>;

export const EMPTY_JOB_FORM_VALUES: JobFormValues = {
  title: "",
  description: "",
  priority: "normal",
  amountText: "",
  isAlreadyDone: false,
  files: [],
};

export function buildJobSchema(t: TFunction, language: Language): z.ZodType {
  return z.object({
    title: buildRequiredTextSchema(t, MAX_LENGTHS.JobCreate.title, t("jobs.editor.titleRequired")),
    description: buildOptionalTextSchema(t, MAX_LENGTHS.JobCreate.description),
    amountText: z.string().superRefine((amountText, context) => {
      const result = parseAmount(amountText, language);
      if (!result.isValid) context.addIssue(t(`jobs.editor.amountErrors.${result.error}`));
    }),
  });
}

export function toFormValues(job: JobContent, language: Language): JobFormValues {
  const { title, description, priority, amount } = job;
  const amountText = formatAmountInput(amount, language);
  return { ...EMPTY_JOB_FORM_VALUES, title, description, priority, amountText };
}

/** `values` must have passed the schema from `buildJobSchema`. */
export function toJobContent(values: JobFormValues, language: Language): JobContent {
  const result = parseAmount(values.amountText, language);
  if (!result.isValid) throw new Error(`values.amountText is invalid: error=${result.error}`);
  return {
    title: values.title.trim(),
    description: values.description.trim(),
    priority: values.priority,
    amount: result.amount,
  };
}

/** A three-way merge: each field that is unchanged since `baseValues` takes its latest value. */
export function rebaseFormValues(
  editedValues: JobFormValues,
  baseValues: JobFormValues,
  latestValues: JobFormValues,
): JobFormValues {
  function mergeField<Name extends keyof JobFormValues>(name: Name): JobFormValues[Name] {
    return editedValues[name] === baseValues[name] ? latestValues[name] : editedValues[name];
  }

  return {
    ...editedValues,
    title: mergeField("title"),
    description: mergeField("description"),
    priority: mergeField("priority"),
    amountText: mergeField("amountText"),
  };
}
