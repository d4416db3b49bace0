import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeMissingAmounts, joinCaptionParts } from "@/features/invoices/captions";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AmountText, InitialsAvatar, ListRow } from "@/shared/ui";

interface WaitingRequestRowProps {
  request: BillingRequestRead;
}

export function WaitingRequestRow({ request }: WaitingRequestRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id, owner, projectName, total } = request;

  return (
    <ListRow
      leading={<InitialsAvatar name={owner.displayName} />}
      title={owner.displayName}
      titleLineCount={2}
      subtitle={joinCaptionParts(
        projectName,
        t("common.jobCount", { count: total.jobCount }),
        describeMissingAmounts(t, total),
      )}
      value={<AmountText amount={total.amount} />}
      onPress={() => navigation.navigate("BillingRequest", { billingRequestId: id })}
    />
  );
}
