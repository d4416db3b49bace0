import { useTranslation } from "react-i18next";

import type { JobEventRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";
import { getActorKey } from "@/shared/utils/actors";

/** Returns "Accepted by Giulia Conti" or "Posted by you". */
export function useEventTitle({ kind, actor, invoiceNumber }: JobEventRead): string {
  const { t } = useTranslation();
  const actorKey = getActorKey(actor, useCurrentUser().id);
  const name = actor?.displayName ?? t("common.deletedUser");
  return t(`jobs.history.${actorKey}.${kind}`, { name, invoiceNumber });
}
