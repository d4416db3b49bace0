import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { buildRequiredTextSchema } from "@/shared/utils/validation";

export function buildDisplayNameSchema(t: TFunction): z.ZodType<{ displayName: string }> {
  return z.object({
    displayName: buildRequiredTextSchema(
      t,
      MAX_LENGTHS.UserUpdate.displayName,
      t("auth.displayNameRequired"),
    ),
  });
}
