import type { ListRenderItemInfo } from "@shopify/flash-list";
import { isSameMonth } from "date-fns/isSameMonth";
import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { loadNextPage } from "@/shared/api/pagination";
import type { InvoiceRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { spacing } from "@/shared/theme";
import {
  AmountText,
  CardSkeleton,
  EmptyState,
  NextPageRow,
  PullToRefresh,
  QueryFallback,
  SectionHeader,
  useListContentStyle,
  VirtualList,
} from "@/shared/ui";
import { parseDate } from "@/shared/utils/dates";

import { InvoiceCard } from "./InvoiceCard";
import { YearSummaryCard } from "./YearSummaryCard";
import {
  type ProjectScope,
  useInvoiceMonthsQuery,
  useInvoicesQuery,
} from "../../api/invoiceQueries";

interface InvoiceListProps {
  scope: ProjectScope;
  emptyAction?: ComponentProps<typeof EmptyState>["action"];
}

/** One year's invoices by month, with every state. It fills the "plain" body of a `Screen`. */
export function InvoiceList({ scope, emptyAction }: InvoiceListProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const contentStyle = useListContentStyle();
  const [selectedYear, setSelectedYear] = useState<number>();
  const monthsQuery = useInvoiceMonthsQuery(scope);
  const months = monthsQuery.data ?? [];
  const year = months.some((month) => month.year === selectedYear) ? selectedYear : months[0]?.year;
  const invoicesQuery = useInvoicesQuery({ ...scope, year }, { enabled: year !== undefined });

  function renderInvoice({ item: invoice, index }: ListRenderItemInfo<InvoiceRead>): ReactElement {
    const date = parseDate(invoice.invoiceDate);
    const previousInvoice = invoicesQuery.data?.[index - 1];
    const isFirstOfMonth =
      !previousInvoice || !isSameMonth(parseDate(previousInvoice.invoiceDate), date);
    const monthTotal = months.find(
      (total) => total.year === year && total.month === date.getMonth() + 1,
    );
    return (
      <View style={styles.item}>
        {isFirstOfMonth && (
          <SectionHeader
            title={formatMonth(date)}
            action={monthTotal && <AmountText amount={monthTotal.amount} />}
          />
        )}
        <InvoiceCard invoice={invoice} />
      </View>
    );
  }

  if (!monthsQuery.data) {
    return (
      <View style={[styles.fallback, contentStyle]}>
        <QueryFallback query={monthsQuery} skeleton={<CardSkeleton cardCount={3} />} />
      </View>
    );
  }

  return (
    <VirtualList
      data={invoicesQuery.data}
      keyExtractor={(invoice) => invoice.id}
      renderItem={renderInvoice}
      ListHeaderComponent={
        year === undefined ? null : (
          <View style={styles.item}>
            <YearSummaryCard months={months} year={year} onChangeYear={setSelectedYear} />
          </View>
        )
      }
      ListEmptyComponent={
        year === undefined ? (
          <EmptyState
            icon="receipt-long"
            title={t("invoices.list.emptyTitle")}
            message={t(`invoices.list.emptyMessage.${scope.role}`)}
            action={emptyAction}
          />
        ) : (
          <QueryFallback query={invoicesQuery} skeleton={<CardSkeleton cardCount={2} />} />
        )
      }
      ListFooterComponent={<NextPageRow query={invoicesQuery} />}
      // A newly linked invoice must appear in view, not above the first visible one.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <PullToRefresh
          onRefresh={() => Promise.all([monthsQuery.refetch(), invoicesQuery.refetch()])}
        />
      }
      onEndReached={() => void loadNextPage(invoicesQuery)}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1 },
  item: { gap: spacing.gap, paddingBottom: spacing.gap },
});
