import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { WaitingRequestsRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { colors, radii, spacing } from "@/shared/theme";
import { AppIcon, AppText, HighlightCard, Touchable, useIsCompactLayout } from "@/shared/ui";

interface WaitingTotalCardProps {
  summary: WaitingRequestsRead;
  onPress: () => void;
}

export function WaitingTotalCard({ summary, onPress }: WaitingTotalCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const isCompact = useIsCompactLayout();
  const { requestCount, amount, grossAmount } = summary;

  function describeVat(): string {
    if (grossAmount === null) return t("common.beforeVat");
    if (grossAmount === amount) return t("invoices.vat.exempt");
    return t("invoices.vat.netCaption", { amount: formatAmount(grossAmount) });
  }

  return (
    <Touchable onPress={onPress} style={styles.card}>
      <HighlightCard>
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="captionStrong" color="onPrimaryVariant">
              {t("billing.waiting.title", { count: requestCount })}
            </AppText>
            <AppText variant={isCompact ? "display" : "figureLarge"} color="onPrimary">
              {formatAmount(amount)}
            </AppText>
            <AppText variant="caption" color="onPrimaryVariant">
              {describeVat()}
            </AppText>
          </View>
          <AppIcon name="chevron-right" color={colors.onPrimary} />
        </View>
      </HighlightCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.highlight },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.tiny },
  text: { flex: 1 },
});
