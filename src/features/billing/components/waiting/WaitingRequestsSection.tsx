import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { WaitingRequestsRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { CardList, ListRow } from "@/shared/ui";

import { WaitingRequestRow } from "./WaitingRequestRow";
import { WaitingTotalCard } from "./WaitingTotalCard";
import { PendingRequestCard } from "../PendingRequestCard";

interface WaitingRequestsSectionProps {
  summary: WaitingRequestsRead;
}

/** The requests that wait for a customer: one as a large card, several as a total with the oldest. */
export function WaitingRequestsSection({ summary }: WaitingRequestsSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { requestCount, oldestRequests } = summary;

  function openAllRequests(): void {
    navigation.navigate("Tabs", {
      screen: "Invoicing",
      params: { section: "requests", projectId: undefined },
    });
  }

  if (requestCount <= 1) {
    return oldestRequests.map((request) => (
      <PendingRequestCard key={request.id} request={request} />
    ));
  }

  return (
    <>
      <WaitingTotalCard summary={summary} onPress={openAllRequests} />
      <CardList>
        {oldestRequests.map((request) => (
          <WaitingRequestRow key={request.id} request={request} />
        ))}
        {requestCount > oldestRequests.length && (
          <ListRow
            chevron
            title={t("billing.waiting.seeAll", { count: requestCount })}
            titleVariant="label"
            titleColor="primary"
            onPress={openAllRequests}
          />
        )}
      </CardList>
    </>
  );
}
