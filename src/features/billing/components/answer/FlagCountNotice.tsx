import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestLineRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";
import { InlineNotice } from "@/shared/ui";

import { isFlagged } from "../../requestRules";

interface FlagCountNoticeProps {
  lines: readonly BillingRequestLineRead[];
}

export function FlagCountNotice({ lines }: FlagCountNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const flaggedLines = lines.filter(isFlagged);
  if (flaggedLines.length === 0) return null;

  const areOwnAnswers = flaggedLines.every((line) => line.lastAnsweredBy?.id === currentUser.id);
  const actorKey = areOwnAnswers ? "byCurrentUser" : "byOther";
  const message = t(`billing.answer.flagCount.${actorKey}`, { count: flaggedLines.length });
  return <InlineNotice tone="warning" icon="warning-amber" message={message} />;
}
