import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestLineRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useCurrentUser } from "@/shared/session/useSession";
import { Tag } from "@/shared/ui";
import { toCents } from "@/shared/utils/amounts";

import { getLineFlag } from "../../requestRules";
import { getAnswererKey } from "../../requestTexts";

interface LineFlagTagProps {
  /** A flagged line. */
  line: BillingRequestLineRead;
}

export function LineFlagTag({ line }: LineFlagTagProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const currentUser = useCurrentUser();
  const textKey = `billing.lastAnswer.${getAnswererKey(line, currentUser.id)}` as const;
  const name = line.lastAnsweredBy?.displayName;
  const { amount, acceptedAmount } = line;

  if (getLineFlag(line) === "rejected") {
    return <Tag tone="error" icon="thumb-down" label={t(`${textKey}.rejected`, { name })} />;
  }
  if (acceptedAmount === null || acceptedAmount === amount) {
    return <Tag tone="warning" icon="edit" label={t(`${textKey}.changed`, { name })} />;
  }
  const isHigher = amount !== null && toCents(amount) > toCents(acceptedAmount);
  return (
    <Tag
      tone="warning"
      icon={isHigher ? "trending-up" : "trending-down"}
      label={t(`${textKey}.acceptedAmount`, { name, amount: formatAmount(acceptedAmount) })}
    />
  );
}
