import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ProjectScope } from "@/features/invoices/api/invoiceQueries";
import { loadNextPage } from "@/shared/api/pagination";
import { spacing } from "@/shared/theme";
import {
  CardListItem,
  CardSkeleton,
  NextPageRow,
  PullToRefresh,
  QueryFallback,
  SectionHeader,
  useListContentStyle,
  VirtualList,
} from "@/shared/ui";

import { ExportReadyButton } from "./ExportReadyButton";
import { PlainRequestCard } from "./PlainRequestCard";
import { ReadyRequestCard } from "./ReadyRequestCard";
import { SentRequestCard } from "./SentRequestCard";
import { type GroupedRequest, useGroupedRequests } from "../../api/useGroupedRequests";
import { PendingRequestCard } from "../PendingRequestCard";
import { WaitingRequestRow } from "../waiting/WaitingRequestRow";

interface RequestListProps {
  scope: ProjectScope;
  /** Scrolls with the list. It is hidden while the list is empty. */
  header: ReactElement | null;
  emptyState: ReactElement;
}

function RequestCard({ group, request }: GroupedRequest): ReactElement {
  if (group === "ready") return <ReadyRequestCard request={request} />;
  if (group === "waitingForUser") return <PendingRequestCard request={request} />;
  if (group === "waitingForCustomer" && request.role === "provider")
    return <SentRequestCard request={request} />;
  return <PlainRequestCard request={request} />;
}

export function RequestList({ scope, header, emptyState }: RequestListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const { items, status, pagedQuery } = useGroupedRequests(scope);

  function renderRequest({ item, index }: ListRenderItemInfo<GroupedRequest>): ReactElement {
    const { group, request } = item;
    const isFirst = items?.[index - 1]?.group !== group;
    const isLast = items?.[index + 1]?.group !== group;
    const isOneOfSeveralWaiting = group === "waitingForUser" && !(isFirst && isLast);
    const groupHeader = isFirst && (
      <SectionHeader
        title={t(`billing.list.groups.${group}`)}
        action={group === "ready" && <ExportReadyButton projectId={scope.projectId} />}
      />
    );

    if (isOneOfSeveralWaiting) {
      return (
        <View style={isLast ? styles.item : styles.row}>
          {groupHeader}
          <CardListItem isFirst={isFirst} isLast={isLast}>
            <WaitingRequestRow request={request} />
          </CardListItem>
        </View>
      );
    }
    // The key stops a recycled card from carrying an open confirmation to another request.
    return (
      <View style={styles.item}>
        {groupHeader}
        <RequestCard key={request.id} {...item} />
      </View>
    );
  }

  if (!items) {
    return (
      <View style={[styles.fallback, contentStyle]}>
        <QueryFallback query={status} skeleton={<CardSkeleton cardCount={3} />} />
      </View>
    );
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.request.id}
      getItemType={(item) => item.group}
      renderItem={renderRequest}
      ListHeaderComponent={
        header && items.length > 0 ? <View style={styles.item}>{header}</View> : null
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={<NextPageRow query={pagedQuery} />}
      // An answered or cancelled request moves to another group, and the viewport must not follow.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={status.refetch} />}
      onEndReached={() => void loadNextPage(pagedQuery)}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1 },
  row: { gap: spacing.gap },
  item: { gap: spacing.gap, paddingBottom: spacing.gap },
});
