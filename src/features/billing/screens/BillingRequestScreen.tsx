import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMarkNotificationsRead } from "@/features/notifications/api/useMarkNotificationsRead";
import type { RootScreenProps } from "@/shared/navigation/routes";
import { HeaderCard, ListSkeleton, QueryFallback, Screen } from "@/shared/ui";

import { useBillingRequestQuery } from "../api/billingQueries";
import { RequestAnswerView } from "../components/answer/RequestAnswerView";
import { RequestDetailView } from "../components/request/RequestDetailView";

export function BillingRequestScreen({ route }: RootScreenProps<"BillingRequest">): ReactElement {
  const { billingRequestId } = route.params;
  const { t } = useTranslation();
  const query = useBillingRequestQuery(billingRequestId);
  useMarkNotificationsRead({ billingRequestId });

  const request = query.data;
  const header = <HeaderCard title={t("billing.request.title")} subtitle={request?.projectName} />;

  if (!request) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={query}
          skeleton={<ListSkeleton rowCount={4} />}
          notFoundTitle={t("billing.request.notFoundTitle")}
        />
      </Screen>
    );
  }

  const canAnswer = request.canApprove && request.state === "pending";
  const RequestView = canAnswer ? RequestAnswerView : RequestDetailView;
  // A notification can replace the route's id, and the key then resets the form and dialogs.
  return (
    <RequestView
      key={request.id}
      header={header}
      request={request}
      lastUpdatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    />
  );
}
