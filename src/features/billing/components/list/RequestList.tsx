import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { loadNextPage } from "@/shared/api/pagination";
import type { Role } from "@/shared/api/schema.generated";
import { spacing } from "@/shared/theme";
import {
  CardSkeleton,
  NextPageSpinner,
  PullToRefresh,
  QueryFallback,
  SectionHeader,
  useListContentStyle,
} from "@/shared/ui";

import { EarlierRequestCard } from "./EarlierRequestCard";
import { ReadyRequestCard } from "./ReadyRequestCard";
import { SentRequestCard } from "./SentRequestCard";
import { type GroupedRequest, useGroupedRequests } from "../../api/useGroupedRequests";
import { PendingRequestCard } from "../PendingRequestCard";

interface RequestListProps {
  filters: { role: Role; projectId?: string };
  /** Scrolls with the list. It is hidden while the list is empty. */
  header: ReactElement | null;
  emptyState: ReactElement;
}

const CARD_BY_GROUP = {
  ready: ReadyRequestCard,
  waitingForCustomer: SentRequestCard,
  waitingForUser: PendingRequestCard,
  earlier: EarlierRequestCard,
};

export function RequestList({ filters, header, emptyState }: RequestListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const { items, status, earlierQuery } = useGroupedRequests(filters);

  function renderRequest({ item, index }: ListRenderItemInfo<GroupedRequest>): ReactElement {
    const RequestCard = CARD_BY_GROUP[item.group];
    const isFirstOfGroup = items?.[index - 1]?.group !== item.group;
    // The key stops a recycled card from carrying an open confirmation to another request.
    return (
      <View style={styles.item}>
        {isFirstOfGroup && <SectionHeader title={t(`billing.list.groups.${item.group}`)} />}
        <RequestCard key={item.request.id} request={item.request} />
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
    <FlashList
      data={items}
      keyExtractor={(item) => item.request.id}
      getItemType={(item) => item.group}
      renderItem={renderRequest}
      ListHeaderComponent={
        header && items.length > 0 ? <View style={styles.item}>{header}</View> : null
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={earlierQuery.isFetchingNextPage ? <NextPageSpinner /> : null}
      // An answered or cancelled request moves to another group, and the viewport must not follow.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={status.refetch} />}
      onEndReached={() => void loadNextPage(earlierQuery)}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1 },
  item: { gap: spacing.gap, paddingBottom: spacing.gap },
});
