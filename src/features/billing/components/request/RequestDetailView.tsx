import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";

import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";
import { CardListItem, FooterBar, PullToRefresh, Screen, useListContentStyle } from "@/shared/ui";

import { CancelApprovalButton } from "./CancelApprovalButton";
import { RequestActions } from "./RequestActions";
import { RequestLineRow } from "./RequestLineRow";
import { RequestStatusCard } from "./RequestStatusCard";
import { RequestSumRow } from "./RequestSumRow";
import { getIncludedLines, getLineOutcome, isReadyToInvoice } from "../../requestRules";

interface RequestDetailViewProps {
  header: ReactElement;
  request: BillingRequestRead;
  lastUpdatedAt: number;
  onRefresh: () => Promise<unknown>;
}

/** A request that the user cannot answer: the provider's in any state, or an answered one. */
export function RequestDetailView({
  header,
  request,
  lastUpdatedAt,
  onRefresh,
}: RequestDetailViewProps): ReactElement {
  const contentStyle = useListContentStyle();
  const canCancelApproval = request.role === "provider" && isReadyToInvoice(request);

  function renderLine({
    item: line,
    index,
  }: ListRenderItemInfo<BillingRequestLineRead>): ReactElement {
    return (
      <CardListItem isFirst={index === 0} isLast={index === request.lines.length - 1}>
        <RequestLineRow line={line} outcome={getLineOutcome(request, line)} />
      </CardListItem>
    );
  }

  const footer = (
    <FooterBar>
      <RequestSumRow request={request} includedLines={getIncludedLines(request)} />
      <RequestActions request={request} />
    </FooterBar>
  );

  return (
    <Screen body="plain" header={header} footer={footer} lastUpdatedAt={lastUpdatedAt}>
      <FlashList
        data={request.lines}
        keyExtractor={(line) => line.jobId}
        renderItem={renderLine}
        ListHeaderComponent={<RequestStatusCard request={request} />}
        ListFooterComponent={canCancelApproval ? <CancelApprovalButton request={request} /> : null}
        // A new history entry makes the status card taller, which must not scroll it out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
