import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { CardList, ListRow, TonalIcon } from "@/shared/ui";

import { useWaitingRequestsQuery } from "../../api/billingQueries";
import { STATE_APPEARANCE } from "../../stateAppearance";

/** The sum of the provider's pending requests. It leads to their list. */
export function SentRequestsRow(): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useRootNavigation();
  const { data: summary } = useWaitingRequestsQuery("provider");
  if (!summary || summary.projectCount === 0) return null;

  return (
    <CardList>
      <ListRow
        chevron
        leading={<TonalIcon {...STATE_APPEARANCE.pending} />}
        title={t("billing.bulk.sentProjects", { count: summary.projectCount })}
        subtitle={t("billing.bulk.sentAmount", { amount: formatAmount(summary.amount) })}
        onPress={() =>
          navigation.popTo("Tabs", {
            screen: "Invoicing",
            params: { section: "requests", projectId: undefined },
          })
        }
      />
    </CardList>
  );
}
