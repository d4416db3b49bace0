import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { loadNextPage } from "@/shared/api/pagination";
import type { InvoiceFilters } from "@/shared/api/queryKeys";
import type { InvoiceRead, Role } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { spacing } from "@/shared/theme";
import {
  CardSkeleton,
  EmptyState,
  NextPageSpinner,
  PullToRefresh,
  QueryFallback,
  SectionHeader,
  useListContentStyle,
} from "@/shared/ui";

import { InvoiceCard } from "./InvoiceCard";
import { useInvoicesQuery } from "../api/invoiceQueries";

interface InvoiceListProps {
  filters: InvoiceFilters & { role: Role };
  emptyAction?: ComponentProps<typeof EmptyState>["action"];
}

/** Invoices by month, with every state of their query. It fills the "plain" body of a `Screen`. */
export function InvoiceList({ filters, emptyAction }: InvoiceListProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const contentStyle = useListContentStyle();
  const query = useInvoicesQuery(filters);

  function renderInvoice({ item: invoice, index }: ListRenderItemInfo<InvoiceRead>): ReactElement {
    const month = formatMonth(invoice.invoiceDate);
    const previousInvoice = query.data?.[index - 1];
    const isFirstOfMonth = !previousInvoice || formatMonth(previousInvoice.invoiceDate) !== month;
    return (
      <View style={styles.item}>
        {isFirstOfMonth && <SectionHeader title={month} />}
        <InvoiceCard invoice={invoice} />
      </View>
    );
  }

  if (!query.data) {
    return (
      <View style={[styles.fallback, contentStyle]}>
        <QueryFallback query={query} skeleton={<CardSkeleton cardCount={3} />} />
      </View>
    );
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={(invoice) => invoice.id}
      renderItem={renderInvoice}
      ListEmptyComponent={
        <EmptyState
          icon="receipt-long"
          title={t("invoices.list.emptyTitle")}
          message={t(`invoices.list.emptyMessage.${filters.role}`)}
          action={emptyAction}
        />
      }
      ListFooterComponent={query.isFetchingNextPage ? <NextPageSpinner /> : null}
      // A newly linked invoice must appear in view, not above the first visible one.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={() => void loadNextPage(query)}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1 },
  item: { gap: spacing.gap, paddingBottom: spacing.gap },
});
