import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { buildOptionalTextSchema, buildRequiredTextSchema } from "@/shared/utils/validation";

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
    name: buildRequiredTextSchema(
      t,
      MAX_LENGTHS.ProjectCreate.name,
      t("projects.editor.nameRequired"),
    ),
    customerCompany: buildOptionalTextSchema(
      t,
      MAX_LENGTHS.ProjectCreate.customerCompany,
    ).transform((text) => text || null),
  });
}
