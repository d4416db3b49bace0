import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import type { InvoiceRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useRootNavigation } from "@/shared/navigation/routes";
import { spacing } from "@/shared/theme";
import {
  AppText,
  CardList,
  ContentCard,
  ListRow,
  SectionHeader,
  SplitRow,
  TextButton,
  TonalIcon,
} from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";
import { joinCaptionParts } from "@/shared/utils/text";

import { describeMissingAmounts } from "../captions";
import { formatTotal } from "../totalText";
import { useCopyLines } from "../useCopyLines";

interface InvoiceSummaryProps {
  invoice: InvoiceRead;
}

/** Everything above the jobs on an invoice's screen. */
export function InvoiceSummary({ invoice }: InvoiceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const copyLines = useCopyLines(invoice.vatRate);
  const { billingRequestId, jobs, note } = invoice;

  return (
    <View style={styles.summary}>
      <InvoiceTotalCard invoice={invoice} />
      {note ? (
        <ContentCard style={styles.noteCard}>
          <AppText variant="label">{t("invoices.detail.note")}</AppText>
          <AppText selectable>{note}</AppText>
        </ContentCard>
      ) : null}
      {billingRequestId ? (
        <CardList>
          <ListRow
            chevron
            leading={<TonalIcon icon="fact-check" tone="success" />}
            title={t("invoices.detail.request")}
            subtitle={t("invoices.detail.requestHint")}
            onPress={() => navigation.navigate("BillingRequest", { billingRequestId })}
          />
        </CardList>
      ) : null}
      <SectionHeader
        title={t("common.jobCount", { count: jobs.length })}
        action={
          invoice.role === "provider" && (
            <TextButton
              inline
              icon="content-copy"
              label={t("invoices.copy.action")}
              onPress={() => void copyLines(jobs)}
            />
          )
        }
      />
    </View>
  );
}

function InvoiceTotalCard({ invoice }: InvoiceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { figureText, vatCaption } = formatTotal(invoice.totalAmount, invoice, useLanguage());
  const providerName = invoice.role === "customer" ? invoice.owner.displayName : null;

  return (
    <ContentCard>
      <View style={styles.header}>
        <TonalIcon icon="receipt-long" tone="primary" size={48} />
        <View style={styles.titles}>
          <AppText selectable variant="title">
            {invoice.externalNumber}
          </AppText>
          <AppText variant="caption">
            {joinCaptionParts([providerName, formatDate(invoice.invoiceDate)])}
          </AppText>
        </View>
      </View>
      <Divider bold />
      <SplitRow end={<AppText variant="figure">{figureText}</AppText>}>
        <AppText variant="bodyStrong">{t("invoices.detail.total")}</AppText>
        <AppText variant="caption">
          {joinCaptionParts([vatCaption, describeMissingAmounts(t, sumJobs(invoice.jobs))])}
        </AppText>
      </SplitRow>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap, paddingBottom: spacing.gap },
  noteCard: { gap: spacing.tiny },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  titles: { flex: 1, gap: 2 },
});
