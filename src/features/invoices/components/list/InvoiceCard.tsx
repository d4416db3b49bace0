import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { InvoiceRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { spacing } from "@/shared/theme";
import { AppText, ContentCard, TonalIcon } from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";
import { joinCaptionParts } from "@/shared/utils/text";

import { describeMissingAmounts } from "../../captions";

interface InvoiceCardProps {
  invoice: InvoiceRead;
}

const MAX_VISIBLE_JOB_COUNT = 3;

export function InvoiceCard({ invoice }: InvoiceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDay } = useFormatters();
  const navigation = useRootNavigation();
  const totalAmount = formatAmount(invoice.totalAmount);
  const title = joinCaptionParts([
    invoice.externalNumber,
    invoice.role === "customer" ? invoice.owner.displayName : null,
  ]);
  const hiddenJobs = invoice.jobs.slice(MAX_VISIBLE_JOB_COUNT);

  return (
    <ContentCard
      aria-label={t("invoices.list.cardLabel", {
        title,
        projectName: invoice.projectName,
        date: formatDate(invoice.invoiceDate),
        amount: totalAmount,
      })}
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
    >
      <View style={styles.header}>
        <TonalIcon icon="receipt-long" tone="primary" />
        <View style={styles.fill}>
          <View style={styles.titleRow}>
            <AppText variant="bodyBold" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="bodyBold">{totalAmount}</AppText>
          </View>
          <View style={styles.captionRow}>
            <AppText variant="caption" numberOfLines={1} style={styles.projectName}>
              {invoice.projectName}
            </AppText>
            <AppText
              variant="caption"
              style={styles.date}
            >{` · ${formatDay(invoice.invoiceDate)}`}</AppText>
          </View>
        </View>
      </View>
      <View style={styles.jobs}>
        {invoice.jobs.slice(0, MAX_VISIBLE_JOB_COUNT).map((job) => (
          <View key={job.id} style={styles.job}>
            <AppText variant="bodySmall" numberOfLines={1} style={styles.fill}>
              {job.title}
            </AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {job.amount === null ? t("common.noAmount") : formatAmount(job.amount)}
            </AppText>
          </View>
        ))}
        {hiddenJobs.length > 0 && (
          <AppText variant="caption">
            {joinCaptionParts([
              t("invoices.list.moreJobs", { count: hiddenJobs.length }),
              describeMissingAmounts(t, sumJobs(hiddenJobs)),
            ])}
          </AppText>
        )}
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.gap,
  },
  title: { maxWidth: "100%" },
  captionRow: { flexDirection: "row" },
  projectName: { flexShrink: 1 },
  date: { flexShrink: 0 },
  jobs: { gap: 6 },
  job: { flexDirection: "row", gap: spacing.gap },
  fill: { flex: 1 },
});
