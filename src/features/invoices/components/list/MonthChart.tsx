import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { InvoiceMonthRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { colors, COMPACT_MAX_FONT_SCALE, spacing } from "@/shared/theme";
import { AppText } from "@/shared/ui";
import { toCents } from "@/shared/utils/amounts";

interface MonthChartProps {
  year: number;
  /** The months of `year` that have an invoice, newest first. The newest is highlighted. */
  months: readonly InvoiceMonthRead[];
}

const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 92;

export function MonthChart({ year, months }: MonthChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatCents, formatMonth } = useFormatters();

  const bars = MONTH_NUMBERS.map((monthNumber) => {
    const total = months.find(({ month }) => month === monthNumber);
    return {
      monthName: formatMonth(new Date(year, monthNumber - 1)),
      cents: total ? toCents(total.amount) : 0,
      hasInvoices: total !== undefined,
      isNewest: monthNumber === months[0]?.month,
    };
  });
  const maxCents = Math.max(1, ...bars.map((bar) => bar.cents));
  const amountsText = bars
    .filter((bar) => bar.hasInvoices)
    .map((bar) => `${bar.monthName}: ${formatCents(bar.cents)}`)
    .join("; ");

  return (
    <View
      accessible
      role="img"
      aria-label={t("invoices.year.chartLabel", { amounts: amountsText })}
      style={styles.chart}
    >
      {bars.map((bar) => (
        <View key={bar.monthName} style={styles.column}>
          <View
            style={[
              styles.bar,
              bar.hasInvoices && styles.filledBar,
              bar.isNewest && styles.newestBar,
              { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * bar.cents) / maxCents) },
            ]}
          />
          <AppText variant="caption" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {bar.monthName.charAt(0)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  column: { flex: 1, gap: spacing.tiny },
  bar: { borderRadius: 7, backgroundColor: colors.outlineVariant },
  filledBar: { backgroundColor: colors.chartBar },
  newestBar: { backgroundColor: colors.primary },
});
