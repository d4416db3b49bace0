import type { TFunction } from "i18next";
import { z } from "zod";

import type { MemberRead } from "@/shared/api/schema.generated";
import { buildEmailSchema } from "@/shared/utils/validation";

export interface InviteFormValues {
  email: string;
}

/** The server refuses `ownEmail` and an open invite too, but with one code, `already_member`. */
export function buildInviteSchema(
  t: TFunction,
  ownEmail: string,
  members: MemberRead[],
): z.ZodType<InviteFormValues> {
  const invitedEmails = members
    .filter((member) => member.status === "invited")
    .map((member) => member.email);

  return z.object({
    email: buildEmailSchema(t)
      .refine((email) => email !== ownEmail, t("members.invite.ownAddress"))
      .refine((email) => !invitedEmails.includes(email), t("members.invite.alreadyInvited")),
  });
}
