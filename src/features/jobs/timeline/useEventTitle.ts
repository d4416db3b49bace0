import { useTranslation } from "react-i18next";

import type { JobEventRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";

/** Returns "Accepted by Giulia Conti" or "Posted by you". */
export function useEventTitle({ kind, actor, invoiceNumber }: JobEventRead): string {
  const { t } = useTranslation();
  const actorKey = actor?.id === useCurrentUser().id ? "byCurrentUser" : "byOther";
  const name = actor?.displayName ?? t("common.deletedUser");
  return t(`jobs.history.${actorKey}.${kind}`, { name, invoiceNumber });
}
