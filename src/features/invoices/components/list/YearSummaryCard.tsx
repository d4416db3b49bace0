import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { InvoiceMonthRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { spacing } from "@/shared/theme";
import { AppText, ContentCard, useIsCompactLayout } from "@/shared/ui";
import { sumAmounts } from "@/shared/utils/amounts";

import { MonthChart } from "./MonthChart";
import { YearPicker } from "./YearPicker";

interface YearSummaryCardProps {
  /** The months of every year that have an invoice, newest first. */
  months: readonly InvoiceMonthRead[];
  year: number;
  onChangeYear: (year: number) => void;
}

export function YearSummaryCard({
  months,
  year,
  onChangeYear,
}: YearSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const isCompact = useIsCompactLayout();
  const years = [...new Set(months.map((month) => month.year))];
  const monthsOfYear = months.filter((month) => month.year === year);
  const isVatExempt = monthsOfYear.every((month) => month.isVatExempt);

  return (
    <ContentCard>
      <View style={styles.header}>
        <View>
          <AppText variant="caption">
            {t(isVatExempt ? "invoices.year.total" : "invoices.year.totalBeforeVat")}
          </AppText>
          <AppText variant={isCompact ? "figure" : "display"}>
            {formatAmount(sumAmounts(monthsOfYear.map((month) => month.amount)))}
          </AppText>
        </View>
        <YearPicker years={years} value={year} onChange={onChangeYear} />
      </View>
      <MonthChart year={year} months={monthsOfYear} />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: spacing.small,
  },
});
