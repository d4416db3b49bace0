import type { TFunction } from "i18next";
import { z } from "zod";

import type { MemberRead } from "@/shared/api/schema.generated";
import { buildEmailSchema } from "@/shared/utils/validation";

export interface InviteFormValues {
  email: string;
}

/** The server refuses `ownEmail` and every listed address too, but with one code, `already_member`. */
export function buildInviteSchema(
  t: TFunction,
  ownEmail: string,
  members: MemberRead[],
): z.ZodType<InviteFormValues> {
  function findStatus(email: string): MemberRead["status"] | undefined {
    return members.find((member) => member.email === email)?.status;
  }

  return z.object({
    email: buildEmailSchema(t)
      .refine((email) => email !== ownEmail, t("members.invite.ownAddress"))
      .refine((email) => findStatus(email) !== "invited", t("members.invite.alreadyInvited"))
      .refine((email) => findStatus(email) !== "active", t("errors.codes.already_member")),
  });
}
