import type { TFunction } from "i18next";
import { z } from "zod";

import type { JobPriority, JobRead } from "@/shared/api/schema.generated";
import type { Language } from "@/shared/i18n/language";
import type { PickedMedia } from "@/shared/services/media";
import { buildOptionalTextSchema, buildRequiredTextSchema } from "@/shared/utils/validation";

import { formatAmountInput, parseAmount } from "./amountInput";

export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 4000;

/** The editable fields of a job, in the API's format. */
export type JobContent = Pick<JobRead, "title" | "description" | "priority" | "amount">;

export interface JobFormValues {
  title: string;
  description: string;
  priority: JobPriority;
  amountText: string;
  isAlreadyDone: boolean;
  files: PickedMedia[];
}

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
    title: buildRequiredTextSchema(t, MAX_TITLE_LENGTH, t("jobs.editor.titleRequired")),
    description: buildOptionalTextSchema(t, MAX_DESCRIPTION_LENGTH),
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

/** Moves an edit onto `latest`: a field keeps its typed value only if that differs from `base`. */
export function rebaseFormValues(
  typed: JobFormValues,
  base: JobFormValues,
  latest: JobFormValues,
): JobFormValues {
  return {
    ...typed,
    title: typed.title === base.title ? latest.title : typed.title,
    description: typed.description === base.description ? latest.description : typed.description,
    priority: typed.priority === base.priority ? latest.priority : typed.priority,
    amountText: typed.amountText === base.amountText ? latest.amountText : typed.amountText,
  };
}
