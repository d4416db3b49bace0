import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { ProjectRead } from "@/shared/api/schema.generated";
import type { Language } from "@/shared/i18n/language";
import { buildOptionalTextSchema, buildRequiredTextSchema } from "@/shared/utils/validation";

const PRESET_VAT_RATES = ["22.00", "10.00", "4.00", "0.00"] as const;

export const VAT_OPTIONS = ["unset", ...PRESET_VAT_RATES, "other"] as const;
const MAX_VAT_RATE = 100;
const VAT_RATE_PATTERN = /^(\d+(?:\.\d{0,2})?|\.\d{1,2})\s*%?$/;

export type VatOption = (typeof VAT_OPTIONS)[number];

export interface ProjectFormValues {
  name: string;
  customerCompany: string;
  vatOption: VatOption;
  /** Read only when `vatOption` is "other". */
  vatRateText: string;
}

export type ProjectFields = Pick<ProjectRead, "name" | "customerCompany" | "vatRate">;

/** Returns the API's "5.50" for "5,5" or "5.5 %", and null unless `text` is a valid rate. */
function parseVatRate(text: string): string | null {
  const digits = text.normalize("NFKC").trim().replace(",", ".").match(VAT_RATE_PATTERN)?.[1];
  return digits && Number(digits) <= MAX_VAT_RATE ? Number(digits).toFixed(2) : null;
}

function getVatRate({ vatOption, vatRateText }: ProjectFormValues): string | null {
  if (vatOption === "unset") return null;
  return vatOption === "other" ? parseVatRate(vatRateText) : vatOption;
}

function getVatOption(vatRate: string | null): VatOption {
  if (vatRate === null) return "unset";
  return PRESET_VAT_RATES.find((presetRate) => presetRate === vatRate) ?? "other";
}

export function buildProjectFormValues(
  fields: ProjectFields,
  language: Language,
): ProjectFormValues {
  const vatOption = getVatOption(fields.vatRate);
  return {
    name: fields.name,
    customerCompany: fields.customerCompany ?? "",
    vatOption,
    vatRateText: vatOption === "other" ? Number(fields.vatRate).toLocaleString(language) : "",
  };
}

export function buildProjectSchema(t: TFunction): z.ZodType<ProjectFields, ProjectFormValues> {
  const maxLengths = MAX_LENGTHS.ProjectCreate;
  return z
    .object({
      name: buildRequiredTextSchema(t, maxLengths.name, t("projects.editor.nameRequired")),
      customerCompany: buildOptionalTextSchema(t, maxLengths.customerCompany),
      vatOption: z.enum(VAT_OPTIONS),
      vatRateText: z.string(),
    })
    .refine((values) => values.vatOption === "unset" || getVatRate(values) !== null, {
      path: ["vatRateText"],
      error: t("projects.vat.invalidRate"),
    })
    .transform((values) => ({
      name: values.name,
      customerCompany: values.customerCompany || null,
      vatRate: getVatRate(values),
    }));
}
