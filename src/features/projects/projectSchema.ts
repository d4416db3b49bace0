import type { TFunction } from "i18next";
import { z } from "zod";

import { buildOptionalTextSchema, buildRequiredTextSchema } from "@/shared/utils/validation";

export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_COMPANY_LENGTH = 80;

export interface ProjectFormValues {
  name: string;
  customerCompany: string;
}

export interface ProjectFields {
  name: string;
  customerCompany: string | null;
}

export function buildProjectSchema(t: TFunction): z.ZodType<ProjectFields, ProjectFormValues> {
  return z.object({
    name: buildRequiredTextSchema(t, MAX_PROJECT_NAME_LENGTH, t("projects.editor.nameRequired")),
    customerCompany: buildOptionalTextSchema(t, MAX_COMPANY_LENGTH).transform(
      (text) => text || null,
    ),
  });
}
