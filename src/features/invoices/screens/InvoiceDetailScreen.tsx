import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMarkNotificationsRead } from "@/features/notifications/api/useMarkNotificationsRead";
import type { RootScreenProps } from "@/shared/navigation/routes";
import {
  CardListItem,
  CardSkeleton,
  HeaderCard,
  PullToRefresh,
  QueryFallback,
  Screen,
  useListContentStyle,
  VirtualList,
} from "@/shared/ui";

import { useInvoiceQuery } from "../api/invoiceQueries";
import { InvoiceActions } from "../components/InvoiceActions";
import { InvoiceJobRow } from "../components/InvoiceJobRow";
import { InvoiceSummary } from "../components/InvoiceSummary";
import { useInvoiceNotFoundTitle } from "../useInvoiceNotFoundTitle";

export function InvoiceDetailScreen({
  route,
  navigation,
}: RootScreenProps<"InvoiceDetail">): ReactElement {
  const { invoiceId } = route.params;
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const query = useInvoiceQuery(invoiceId);
  const invoice = query.data;
  const notFoundTitle = useInvoiceNotFoundTitle(invoiceId, invoice);
  useMarkNotificationsRead({ invoiceId });

  const header = <HeaderCard title={t("invoices.detail.title")} subtitle={invoice?.projectName} />;

  if (!invoice) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<CardSkeleton />} notFoundTitle={notFoundTitle} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      body="plain"
      lastUpdatedAt={query.dataUpdatedAt}
      footer={
        invoice.role === "provider" && (
          <InvoiceActions key={invoice.id} invoice={invoice} onUnlinked={navigation.goBack} />
        )
      }
    >
      <VirtualList
        data={invoice.jobs}
        keyExtractor={(job) => job.id}
        ListHeaderComponent={<InvoiceSummary invoice={invoice} />}
        renderItem={({ item: job, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === invoice.jobs.length - 1}>
            <InvoiceJobRow job={job} />
          </CardListItem>
        )}
        // A correction can add the note above the jobs, which must not scroll the number away.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
