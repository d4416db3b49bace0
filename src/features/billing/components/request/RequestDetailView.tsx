import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";
import {
  CardListItem,
  DoubleTapGuard,
  FooterBar,
  PullToRefresh,
  Screen,
  useListContentStyle,
  VirtualList,
} from "@/shared/ui";

import { CancelApprovalButton } from "./CancelApprovalButton";
import { RequestActions } from "./RequestActions";
import { RequestLineRow } from "./RequestLineRow";
import { RequestSummary } from "./RequestSummary";
import { getLineOutcome, getVatDisplay, isReadyToInvoice } from "../../requestRules";
import { describeJobCount } from "../../requestTexts";
import { SumRow } from "../SumRow";

interface RequestDetailViewProps {
  header: ReactElement;
  request: BillingRequestRead;
  lastUpdatedAt: number;
  onRefresh: () => Promise<unknown>;
}

/** A request that the user cannot answer: it is answered, or the user cannot approve. */
export function RequestDetailView({
  header,
  request,
  lastUpdatedAt,
  onRefresh,
}: RequestDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const canCancelApproval = request.role === "provider" && isReadyToInvoice(request);

  function renderLine({
    item: line,
    index,
  }: ListRenderItemInfo<BillingRequestLineRead>): ReactElement {
    return (
      <CardListItem isFirst={index === 0} isLast={index === request.lines.length - 1}>
        <RequestLineRow request={request} line={line} outcome={getLineOutcome(request, line)} />
      </CardListItem>
    );
  }

  const footer = (
    <FooterBar>
      <SumRow
        title={describeJobCount(t, request.total.jobCount, request.requestedJobCount)}
        total={request.total}
        vatDisplay={getVatDisplay(request)}
      />
      <DoubleTapGuard stateKey={request.state}>
        <RequestActions request={request} />
      </DoubleTapGuard>
    </FooterBar>
  );

  return (
    <Screen body="plain" header={header} footer={footer} lastUpdatedAt={lastUpdatedAt}>
      <VirtualList
        data={request.lines}
        keyExtractor={(line) => line.jobId}
        renderItem={renderLine}
        ListHeaderComponent={<RequestSummary request={request} />}
        ListFooterComponent={canCancelApproval ? <CancelApprovalButton request={request} /> : null}
        // A new history entry makes the status card taller, which must not scroll it out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
